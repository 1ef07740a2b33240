import { addDays, type LocalDate } from '@catkin/core/dates';
import { getNextUpdatedAt, type Feeling } from '@catkin/core/journal';
import { useCallback, useState } from 'react';

import { findCheckIn, findCheckInRecord } from '../../db/journal/check-ins';
import { FEELING_LABELS } from '../../format/labels';
import type { SqliteConnection } from '../../platform/storage';
import { saveCheckIn } from '../../services/journal/check-ins';
import { reportWrite } from '../../services/journal/undo-snackbar';
import { useApp } from '../use-app';
import { useJournalQuery } from '../use-journal-query';

interface OptimisticCheckIn {
  localDate: LocalDate;
  feeling: Feeling;
  updatedAt: string;
}

/** Shows a tap at once, until the database returns a row that is at least as recent. */
export function useTodayCheckIn(today: LocalDate) {
  const app = useApp();
  const [optimistic, setOptimistic] = useState<OptimisticCheckIn | null>(null);
  const { data, status, retry } = useJournalQuery(
    useCallback(
      async (sql: SqliteConnection) => ({
        localDate: today,
        record: await findCheckInRecord(sql, today),
        isYesterdayEmpty: (await findCheckIn(sql, addDays(today, -1))) === null,
      }),
      [today],
    ),
  );

  // Just after midnight, `data` and `optimistic` still describe the previous date.
  const stored = data?.localDate === today ? data : null;
  const record = stored?.record ?? null;
  const isOptimistic =
    optimistic?.localDate === today && (!record || record.updatedAt < optimistic.updatedAt);
  const latest = isOptimistic ? optimistic : record;

  async function selectFeeling(feeling: Feeling) {
    if (feeling === latest?.feeling) return;
    const updatedAt = getNextUpdatedAt(latest, app.clock.getNowMs());
    const tap = { localDate: today, feeling, updatedAt };
    setOptimistic(tap);
    app.device.playSuccessHaptic();

    const text = `${latest?.feeling ? 'Changed to' : 'Saved as'} ${FEELING_LABELS[feeling]}`;
    const isSaved = await reportWrite(app, saveCheckIn(app, { localDate: today, feeling }), text);
    if (!isSaved) setOptimistic((current) => (current === tap ? null : current));
  }

  return {
    checkIn: latest?.feeling ? { feeling: latest.feeling, updatedAt: latest.updatedAt } : null,
    hasDetails: record !== null && (record.note !== '' || record.symptoms.length > 0),
    isYesterdayEmpty: stored?.isYesterdayEmpty ?? false,
    hasReadFailed: status === 'failed',
    retry,
    selectFeeling: (feeling: Feeling) => void selectFeeling(feeling),
  };
}
