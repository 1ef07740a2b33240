import { addDays } from '@catkin/core/dates';
import { upsertJournalRecords } from '@catkin/mobile/src/db/journal-records';
import type { AppContext } from '@catkin/mobile/src/services/app-context';
import { getLocation, getTimezone, getToday } from '@catkin/mobile/src/services/current-state';
import { writeJournal } from '@catkin/mobile/src/services/journal/write-journal';

import { buildSampleJournal } from './build-sample-journal';

/** Overwrites the `dayCount` days that end yesterday. The write is queued before this returns. */
export function seedJournal(app: AppContext, dayCount: number): Promise<void> {
  const journal = buildSampleJournal({
    dayCount,
    endDate: addDays(getToday(app), -1),
    timezone: getTimezone(app),
    locationLabel: getLocation(app)?.label,
    allergens: app.stores.settings.getState().allergens,
  });
  return writeJournal(app, (sql) => upsertJournalRecords(sql, journal));
}
