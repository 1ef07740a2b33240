export * from './season-status';
export * from './typical-seasons';
export * from './year-position';
