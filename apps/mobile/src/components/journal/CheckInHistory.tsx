import type { LocalDate } from '@catkin/core/dates';
import { getMonthRange } from '@catkin/core/journal';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useHistory } from '../../hooks/journal/use-history';
import { useToday } from '../../hooks/use-time';
import { CheckInSheet } from '../check-in/CheckInSheet';
import { DataCredit } from '../conditions/DataCredit';
import { EmptyState } from '../ui/feedback/EmptyState';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { HistoryEntryCard } from './HistoryEntryCard';
import { JournalReadError } from './JournalReadError';
import { MonthCalendar } from './MonthCalendar';
import { PagedList } from './PagedList';

export function CheckInHistory() {
  const today = useToday();
  const { result, monthOffset, setMonthOffset } = useHistory(today);
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);

  if (result.status === 'failed') {
    return (
      <ScrollView>
        <JournalReadError onRetry={result.retry} />
      </ScrollView>
    );
  }

  // The calendar and the list mount while the first page loads, and fill in when it arrives.
  const { monthStartDate, feelingsByDate, entries } = result.data ?? {
    monthStartDate: getMonthRange(today).startDate,
    feelingsByDate: null,
    entries: [],
  };
  const emptyState =
    monthOffset === 0 ? (
      <EmptyState
        icon="calendar-outline"
        title="No check-ins yet"
        text="Each one is saved here with that day's pollen and air. Tap any past day to fill it in."
        action={{ label: 'Check in for today', onPress: () => setSheetDate(today) }}
      />
    ) : (
      <EmptyState
        icon="calendar-outline"
        title="Nothing this far back"
        text="Tap a day to add how you felt."
      />
    );

  return (
    <>
      <PagedList
        data={entries}
        keyExtractor={({ checkIn }) => checkIn.localDate}
        renderItem={({ item }) => (
          <HistoryEntryCard entry={item} today={today} onPress={setSheetDate} />
        )}
        ListHeaderComponent={
          <MonthCalendar
            monthStartDate={monthStartDate}
            monthOffset={monthOffset}
            today={today}
            feelingsByDate={feelingsByDate}
            onChangeMonth={setMonthOffset}
            onSelectDate={setSheetDate}
          />
        }
        ListEmptyComponent={result.data ? emptyState : <SkeletonCard rowCount={1} />}
        ListFooterComponent={entries.length > 0 ? <DataCredit /> : null}
        onEndReached={() => result.loadNextPage(entries.length)}
        testID="history-list"
      />
      {sheetDate && <CheckInSheet localDate={sheetDate} onClose={() => setSheetDate(null)} />}
    </>
  );
}
