export * from './drivers';
export * from './score';
export * from './weather-factors';
