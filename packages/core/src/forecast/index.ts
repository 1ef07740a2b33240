export * from './forecast';
export * from './hourly-aqi';
export * from './pollen-breakdown';
export * from './pollen-map';
