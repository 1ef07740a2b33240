export * from './air-quality';
