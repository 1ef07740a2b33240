import type { PollenType } from '@catkin/mobile/src/api/generated/schemas';

import { DAY_MS } from '../clock';
import { clampValue, getSeasonDistance, sampleNoise } from './signals';
import type { Coordinates, PlantSample } from './types';

interface PlantSeason {
  type: PollenType;
  plant: string;
  /** The day of the year with the most pollen at `REFERENCE_LAT`. */
  peakDay: number;
  halfLengthDays: number;
  peakUpi: number;
}

const REFERENCE_LAT = 38;
const SPRING_DELAY_DAYS_PER_DEGREE = 3;

/** The plants that the provider reports in the US. */
const PLANT_SEASONS: PlantSeason[] = [
  { type: 'tree', plant: 'juniper', peakDay: 45, halfLengthDays: 75, peakUpi: 3.5 },
  { type: 'tree', plant: 'elm', peakDay: 70, halfLengthDays: 40, peakUpi: 2.5 },
  { type: 'tree', plant: 'alder', peakDay: 72, halfLengthDays: 40, peakUpi: 2 },
  { type: 'tree', plant: 'maple', peakDay: 80, halfLengthDays: 40, peakUpi: 2.6 },
  { type: 'tree', plant: 'cottonwood', peakDay: 98, halfLengthDays: 40, peakUpi: 2 },
  { type: 'tree', plant: 'ash', peakDay: 102, halfLengthDays: 40, peakUpi: 2.6 },
  { type: 'tree', plant: 'birch', peakDay: 108, halfLengthDays: 40, peakUpi: 3.2 },
  { type: 'tree', plant: 'oak', peakDay: 116, halfLengthDays: 45, peakUpi: 4.2 },
  { type: 'tree', plant: 'pine', peakDay: 128, halfLengthDays: 50, peakUpi: 2.4 },
  { type: 'grass', plant: 'graminales', peakDay: 160, halfLengthDays: 105, peakUpi: 4.2 },
  { type: 'weed', plant: 'ragweed', peakDay: 255, halfLengthDays: 70, peakUpi: 4.4 },
];

export function sampleRegionalPollen(location: Coordinates, epochDay: number): PlantSample[] {
  const timeMs = epochDay * DAY_MS;
  const degreesPoleward = Math.abs(location.lat) - REFERENCE_LAT;

  return PLANT_SEASONS.map(({ type, plant, peakDay, halfLengthDays, peakUpi }, seed) => {
    const delayDays = type === 'weed' ? 0 : degreesPoleward * SPRING_DELAY_DAYS_PER_DEGREE;
    const distanceDays = getSeasonDistance(location, timeMs, peakDay + delayDays);
    const intensity = Math.cos((Math.PI / 2) * Math.min(1, distanceDays / halfLengthDays));
    const variation =
      0.9 + 0.3 * sampleNoise(location, timeMs, 0) + 0.1 * sampleNoise(location, timeMs, seed);
    // Mild regions have some pollen of every type all year.
    const baselineUpi = clampValue(-degreesPoleward / 12, 0, 1) * (peakUpi / 4);
    const upi = Math.max(baselineUpi, peakUpi * intensity) * variation;
    return {
      type,
      plant,
      upi: Math.min(5, Math.round(upi)),
      inSeason: distanceDays < halfLengthDays,
    };
  });
}

/** Returns a type's total: the index of its strongest plant. */
export function summarizeType(
  plants: readonly PlantSample[],
  type: PollenType,
): Omit<PlantSample, 'plant'> {
  const members = plants.filter((sample) => sample.type === type);
  return {
    type,
    upi: Math.max(...members.map((sample) => sample.upi)),
    inSeason: members.some((sample) => sample.inSeason),
  };
}
