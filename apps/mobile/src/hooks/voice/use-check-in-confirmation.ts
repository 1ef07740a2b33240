import type { Feeling } from '@catkin/core/journal';
import { useCallback, useState } from 'react';

import { findCheckIn } from '../../db/journal/check-ins';
import { FEELING_LABELS } from '../../format/labels';
import type { SqliteConnection } from '../../platform/storage';
import { saveCheckIn } from '../../services/journal/check-ins';
import { reportWrite } from '../../services/journal/undo-snackbar';
import { goBack } from '../navigation';
import { useApp } from '../use-app';
import { useJournalQuery } from '../use-journal-query';
import { useToday } from '../use-time';

export function useCheckInConfirmation() {
  const app = useApp();
  const today = useToday();
  const [isSaving, setIsSaving] = useState(false);
  const { data: checkIn } = useJournalQuery(
    useCallback((sql: SqliteConnection) => findCheckIn(sql, today), [today]),
  );

  async function confirmCheckIn(feeling: Feeling) {
    setIsSaving(true);
    const text = `Saved as ${FEELING_LABELS[feeling]}`;
    if (await reportWrite(app, saveCheckIn(app, { feeling }), text)) {
      app.device.playSuccessHaptic();
      goBack();
    } else {
      setIsSaving(false);
    }
  }

  return {
    today,
    storedFeeling: checkIn?.feeling ?? null,
    isSaving,
    confirmCheckIn: (feeling: Feeling) => void confirmCheckIn(feeling),
  };
}
