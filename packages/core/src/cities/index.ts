export type { City, CityIndex } from './city-index';
export { createCityIndex, type CityRecord } from './create-city-index';
export { findNearestCity } from './find-nearest-city';
export { searchCities } from './search-cities';
