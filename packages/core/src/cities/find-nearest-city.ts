import { readCell, readCity, type City, type CityIndex } from './city-index';

/** Returns the nearest city, by equirectangular distance. Throws when the index is empty. */
export function findNearestCity(index: CityIndex, { lat, lon }: Pick<City, 'lat' | 'lon'>): City {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  let nearestRowIndex = 0;
  let nearestSquaredDistance = Infinity;

  index.lats.forEach((cityLat, rowIndex) => {
    const lonDifference = Math.abs(readCell(index.lons, rowIndex) - lon);
    const lonDistance = Math.min(lonDifference, 360 - lonDifference) * lonScale;
    const squaredDistance = (cityLat - lat) ** 2 + lonDistance ** 2;
    if (squaredDistance < nearestSquaredDistance) {
      nearestRowIndex = rowIndex;
      nearestSquaredDistance = squaredDistance;
    }
  });
  return readCity(index, nearestRowIndex);
}
