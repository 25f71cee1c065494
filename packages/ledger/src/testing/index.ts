export * from './season';
export * from './test-farm';
