export * from './backup-error';
export * from './backup-format';
export * from './journal-records';
export * from './merge-journal';
export * from './parse-backup';
