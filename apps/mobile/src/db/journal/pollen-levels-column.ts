import {
  getPollenType,
  PLANTS,
  pollenLevelsSchema,
  upiSchema,
  type PollenLevels,
} from '@catkin/core/pollen';
import { z } from 'zod';

import { jsonColumnSchema } from './rows';

// `snapshots.levels_json` repeats a snapshot's pollen values in about an eighth of its size, so
// that insights read ten years from one index instead of parsing every snapshot.

const storedLevelsSchema = pollenLevelsSchema
  .omit({ pollen: true })
  .extend({ byPlant: z.record(z.string(), upiSchema.nullable()) });

export function serializePollenLevels({ estimated, byType, pollen }: PollenLevels): string {
  const byPlant = Object.fromEntries(
    pollen.flatMap(({ plant, upi }) => (plant ? [[plant, upi] as const] : [])),
  );
  return JSON.stringify({ estimated, byType, byPlant });
}

/** The levels without the types' total rows and without season status. */
export const pollenLevelsColumnSchema = jsonColumnSchema
  .pipe(storedLevelsSchema)
  .transform(({ estimated, byType, byPlant }): PollenLevels => ({
    estimated,
    byType,
    pollen: PLANTS.filter((plant) => plant in byPlant).map((plant) => ({
      type: getPollenType(plant),
      plant,
      upi: byPlant[plant] ?? null,
      inSeason: null,
    })),
  }));
