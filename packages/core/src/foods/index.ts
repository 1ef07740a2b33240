export * from './foods';
