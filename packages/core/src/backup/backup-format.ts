import { z } from 'zod';

import { dailySnapshotSchema } from '../conditions';
import { checkInRecordSchema, routineEntrySchema, routineItemSchema } from '../journal';
import { settingsSchema, type Settings } from '../settings';
import type { JournalRecords } from './journal-records';

export const BACKUP_FORMAT = 'catkin-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 50;

/** An allowlist: the active location, health and onboarding state belong to one phone. */
const backupSettingsSchema = settingsSchema.pick({
  allergens: true,
  recentPlaces: true,
  morningTime: true,
  alerts: true,
  liveStatus: true,
  units: true,
  timeFormat: true,
  appearance: true,
});

/** Parsing drops every field that is not listed. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  settings: backupSettingsSchema,
  checkIns: z.array(checkInRecordSchema),
  snapshots: z.array(dailySnapshotSchema),
  routineItems: z.array(routineItemSchema),
  routineEntries: z.array(routineEntrySchema),
});
export type Backup = z.infer<typeof backupSchema>;

/** `format` comes first, so that a truncated file is still recognized. */
export function serializeBackup(
  journal: JournalRecords,
  settings: Settings,
  createdAt: string,
): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: backupSettingsSchema.parse(settings),
    ...journal,
  };
  return JSON.stringify(backup);
}
