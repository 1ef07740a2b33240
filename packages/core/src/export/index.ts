export * from './build-report';
export * from './report-period';
export * from './report-statistics';
export * from './timeline';
