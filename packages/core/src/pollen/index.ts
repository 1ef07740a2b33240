export * from './allergens';
export * from './pollen-levels';
