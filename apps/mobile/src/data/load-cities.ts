import type { CityIndex } from '@catkin/core/cities';

/** The inline `require` keeps the list out of app start; the module cache serves later calls. */
export function loadCityIndex(): CityIndex {
  return require<CityIndex>('./cities.json');
}
