import type { CachedPollenMap } from '@catkin/core/forecast';
import { POLLEN_TYPES, type PollenType } from '@catkin/core/pollen';
import { z } from 'zod';

import { PollenMap } from '../../api/generated/schemas';
import { defineStoredValue } from '../stored-value';

/** The last response for each pollen type. */
export type CachedPollenMaps = Partial<Record<PollenType, CachedPollenMap>>;

export const storedPollenMaps = defineStoredValue<CachedPollenMaps>(
  'pollen-maps',
  1,
  z.partialRecord(
    z.enum(POLLEN_TYPES),
    PollenMap.pick({ date: true, states: true }).extend({ receivedAt: z.iso.datetime() }),
  ),
);
