export * from './season';
export * from './test-farm';
export * from './year';
export * from './expected-sales';
