import { PollenType } from '@catkin/mobile/src/api/generated/schemas/pollenType.zod';
import { Router } from 'express';
import { z } from 'zod';

import { DAY_MS, getEpochDay, type Clock } from '../clock';
import { createLocationModel } from '../model/location-model';
import { summarizeType } from '../model/pollen';
import type { PlantSample } from '../model/types';
import { apiKeySchema, latSchema, lonSchema } from '../query-schemas';

const querySchema = z.object({
  'location.latitude': latSchema,
  'location.longitude': lonSchema,
  days: z.coerce.number().int().min(1).max(5),
  key: apiKeySchema,
});

/** Serves the Google Pollen API's wire format. */
export function createPollenRouter(clock: Clock): Router {
  return Router().get('/v1/forecast\\:lookup', (request, response) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (error) return response.status(400).json(buildError(z.prettifyError(error)));

    const location = { lat: query['location.latitude'], lon: query['location.longitude'] };
    const { samplePollen } = createLocationModel(location, clock());
    if (samplePollen === null) {
      return response.status(400).json(buildError('Information is unavailable for this location.'));
    }
    const today = getEpochDay(clock());
    const epochDays = Array.from({ length: query.days }, (_, dayIndex) => today + dayIndex);
    return response.json({ dailyInfo: epochDays.map((day) => buildDay(day, samplePollen(day))) });
  });
}

function buildError(message: string) {
  return { error: { code: 400, message, status: 'INVALID_ARGUMENT' } };
}

function buildDay(epochDay: number, plants: PlantSample[]) {
  const date = new Date(epochDay * DAY_MS);
  return {
    date: { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() },
    pollenTypeInfo: PollenType.options.map((type) => buildEntry(type, summarizeType(plants, type))),
    plantInfo: plants.map((sample) => buildEntry(sample.plant, sample)),
  };
}

/** The provider omits the index of an entry that is 0 and out of season. */
function buildEntry(name: string, { upi, inSeason }: Pick<PlantSample, 'upi' | 'inSeason'>) {
  const code = name.toUpperCase();
  return upi === 0 && !inSeason
    ? { code }
    : { code, inSeason, indexInfo: { code: 'UPI', value: upi } };
}
