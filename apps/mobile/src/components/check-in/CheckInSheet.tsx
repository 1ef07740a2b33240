import type { LocalDate } from '@catkin/core/dates';
import { useCallback } from 'react';

import { findCheckIn } from '../../db/journal/check-ins';
import { formatJournalDate } from '../../format/journal/journal-text';
import { useJournalQuery } from '../../hooks/use-journal-query';
import { useToday } from '../../hooks/use-time';
import type { SqliteConnection } from '../../platform/storage';
import { JournalReadError } from '../journal/JournalReadError';
import { Sheet } from '../ui/sheets/Sheet';
import { CheckInFormSheet } from './CheckInFormSheet';

interface CheckInSheetProps {
  localDate: LocalDate;
  onClose: () => void;
}

/** Reads the date's check-in first, so that the form never overwrites a note it has not shown. */
export function CheckInSheet({ localDate, onClose }: CheckInSheetProps) {
  const title = formatJournalDate(localDate, useToday());
  const result = useJournalQuery(
    useCallback((sql: SqliteConnection) => findCheckIn(sql, localDate), [localDate]),
  );

  switch (result.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <Sheet title={title} onClose={onClose}>
          <JournalReadError onRetry={result.retry} />
        </Sheet>
      );
    case 'ready':
      return (
        <CheckInFormSheet
          title={title}
          localDate={localDate}
          initialCheckIn={result.data}
          onClose={onClose}
        />
      );
  }
}
