import type { PollenMap, PollenType } from '@catkin/mobile/src/api/generated/schemas';
import cityIndex from '@catkin/mobile/src/data/cities.json';
import usStates from '@catkin/mobile/src/data/us-states.json';

import { formatEpochDay, getEpochDay } from '../clock';
import { sampleRegionalPollen, summarizeType } from '../model/pollen';
import type { Coordinates } from '../model/types';

/** Builds a `GET /v1/pollen-map` response from the largest city of each state. */
export function buildPollenMap(type: PollenType, fetchedAtMs: number): PollenMap {
  const epochDay = getEpochDay(fetchedAtMs);
  return {
    date: formatEpochDay(epochDay),
    fetchedAt: new Date(fetchedAtMs).toISOString(),
    states: usStates.states.map(({ code }) => ({
      code,
      upi: summarizeType(sampleRegionalPollen(findLargestCity(code), epochDay), type).upi,
    })),
  };
}

function findLargestCity(stateCode: string): Coordinates {
  const { regions, regionIndexes, lats, lons } = cityIndex;
  const rowIndex = regionIndexes.findIndex((index) => regions[index]?.stateCode === stateCode);
  const [lat, lon] = [lats[rowIndex], lons[rowIndex]];
  if (lat === undefined || lon === undefined) throw new Error(`no city has stateCode ${stateCode}`);
  return { lat, lon };
}
