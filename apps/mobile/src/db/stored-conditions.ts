import type { CachedConditions } from '@catkin/core/conditions';
import { locationSchema } from '@catkin/core/location';
import { z } from 'zod';

// Not from the index, which would build every API schema before the first paint.
import { Conditions } from '../api/generated/schemas/conditions.zod';
import { defineStoredValue } from './stored-value';

/** The last response of each recent location, most recent first. */
export const storedConditions = defineStoredValue<CachedConditions[]>(
  'conditions',
  1,
  z.array(
    z.object({ location: locationSchema, receivedAt: z.iso.datetime(), conditions: Conditions }),
  ),
);
