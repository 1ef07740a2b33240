import { z } from 'zod';

import { buildLocation, locationSchema, placeSchema, type Location } from '../location';
import { ALLERGENS, POLLEN_TYPES } from '../pollen';

export const ALERT_TYPES = [
  'briefing',
  'pollen',
  'air',
  'pressure',
  'storm',
  'weekly',
  'reminder',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const MAX_RECENT_PLACE_COUNT = 5;

export const settingsSchema = z.object({
  allergens: z.array(z.enum(ALLERGENS)).min(1),
  locationMode: z.enum(['gps', 'manual']),
  manualPlace: placeSchema.nullable(),
  /** The last position, rounded. */
  gpsLocation: locationSchema.nullable(),
  /** Most recent first. */
  recentPlaces: z.array(placeSchema).max(MAX_RECENT_PLACE_COUNT),
  morningTime: z.iso.time({ precision: -1 }),
  alerts: z.record(z.enum(ALERT_TYPES), z.boolean()),
  liveStatus: z.boolean(),
  healthConnected: z.boolean(),
  onboarded: z.boolean(),
  units: z.enum(['system', 'us', 'metric']),
  timeFormat: z.enum(['system', '12h', '24h']),
  appearance: z.enum(['system', 'light', 'dark']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const NO_ALERTS: Settings['alerts'] = {
  briefing: false,
  pollen: false,
  air: false,
  pressure: false,
  storm: false,
  weekly: false,
  reminder: false,
};

export const DEFAULT_SETTINGS: Settings = {
  allergens: [...POLLEN_TYPES],
  locationMode: 'manual',
  manualPlace: null,
  gpsLocation: null,
  recentPlaces: [],
  morningTime: '07:00',
  alerts: {
    briefing: true,
    pollen: true,
    air: true,
    pressure: true,
    storm: true,
    weekly: true,
    reminder: false,
  },
  liveStatus: false,
  healthConnected: false,
  onboarded: false,
  units: 'system',
  timeFormat: 'system',
  appearance: 'system',
};

export function getActiveLocation(settings: Settings): Location | null {
  if (settings.locationMode === 'gps') return settings.gpsLocation;
  return settings.manualPlace && buildLocation(settings.manualPlace);
}
