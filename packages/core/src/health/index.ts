export * from './health-comparison';
export * from './health-days';
export * from './health-records';
