export * from './conditions';
export * from './freshness';
export * from './snapshot';
