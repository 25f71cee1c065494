export * from './fixed-reader';
export * from './photo';
export * from './platform';
export * from './read-error';
export * from './reading';
export * from './text/placed-words';
export * from './ticket-reader';
export * from './time-limit';
