export * from './storm-surge';
