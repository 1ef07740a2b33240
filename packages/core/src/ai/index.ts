export * from './consent';
export * from './readings';
export * from './summary';
