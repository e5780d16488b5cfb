export * from './actions';
export * from './assertions';
export * from './device';
export * from './launch';
export * from './time';
export * from './workflows';
