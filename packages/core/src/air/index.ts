export * from './air-quality';
export * from './aqi-scale';
export * from './pollutants';
export * from './smoke';
