export * from './calendar';
export * from './check-ins';
export * from './entities';
export * from './input-rules';
export * from './revisions';
export * from './routine';
export * from './snapshot-rules';
