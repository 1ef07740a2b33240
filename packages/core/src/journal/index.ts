export * from './check-ins';
export * from './entities';
export * from './revisions';
export * from './snapshot-rules';
