export * from './app-store';
export * from './entitlement';
export * from './google-play';
export * from './plans';
