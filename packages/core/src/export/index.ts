export * from './build-report';
export * from './export-period';
export * from './report-statistics';
export * from './timeline';
