import { addMonths, type LocalDate } from '@catkin/core/dates';
import { getMonthRange } from '@catkin/core/journal';
import { useCallback, useState } from 'react';

import { listCheckIns } from '../../db/journal/check-ins';
import { listHistoryEntries } from '../../db/journal/history';
import type { SqliteConnection } from '../../platform/storage';
import { usePagedQuery } from './use-paged-query';

/** The calendar's month, and the entries from the end of that month backward. */
export function useHistory(today: LocalDate) {
  const [monthOffset, setMonthOffset] = useState(0);
  const result = usePagedQuery(
    useCallback(
      async (sql: SqliteConnection, limit: number) => {
        const month = getMonthRange(addMonths(today, monthOffset));
        const checkIns = await listCheckIns(sql, month);
        // After westward travel the newest check-in can be dated next month, so it has no end date.
        const endDate = monthOffset < 0 ? month.endDate : undefined;
        return {
          monthStartDate: month.startDate,
          feelingsByDate: new Map(checkIns.map(({ localDate, feeling }) => [localDate, feeling])),
          entries: await listHistoryEntries(sql, limit, endDate),
        };
      },
      [monthOffset, today],
    ),
  );
  return { result, monthOffset, setMonthOffset };
}
