export * from './insights';
export * from './patterns';
export * from './personal-limit';
export * from './rough-counts';
export * from './week-outlook';
