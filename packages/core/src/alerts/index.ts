export * from './alert';
export * from './alert-log';
export * from './delivery-time';
export * from './live-status';
export * from './plan-alerts';
