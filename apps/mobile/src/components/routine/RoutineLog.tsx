import {
  groupRoutineEntriesByDate,
  type RoutineEntry,
  type RoutineItem,
} from '@catkin/core/journal';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { readRoutineLog } from '../../db/journal/routine-log';
import { usePagedQuery } from '../../hooks/journal/use-paged-query';
import { JournalReadError } from '../journal/JournalReadError';
import { PagedList } from '../journal/PagedList';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { RoutineDayGroup } from './RoutineDayGroup';
import { RoutineEntrySheet } from './RoutineEntrySheet';
import { RoutineItemsCard } from './RoutineItemsCard';
import { RoutineItemSheet } from './RoutineItemSheet';

/** A null `item` or `entry` opens the form for a new one. */
type OpenSheet =
  | { kind: 'item'; item: RoutineItem | null }
  | { kind: 'entry'; item: RoutineItem; entry: RoutineEntry | null };

export function RoutineLog() {
  const result = usePagedQuery(readRoutineLog);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  if (result.status === 'failed') {
    return (
      <ScrollView>
        <JournalReadError onRetry={result.retry} />
      </ScrollView>
    );
  }
  if (result.status === 'loading') return <SkeletonCard rowCount={4} />;

  const { activeItems, itemsById, entries } = result.data;
  const closeSheet = () => setSheet(null);
  return (
    <>
      <PagedList
        data={groupRoutineEntriesByDate(entries)}
        keyExtractor={(day) => day.localDate}
        renderItem={({ item: day }) => (
          <RoutineDayGroup
            day={day}
            itemsById={itemsById}
            onEditEntry={(item, entry) => setSheet({ kind: 'entry', item, entry })}
          />
        )}
        ListHeaderComponent={
          <RoutineItemsCard
            activeItems={activeItems}
            onOpenItemForm={(item) => setSheet({ kind: 'item', item })}
            onOpenEntryForm={(item) => setSheet({ kind: 'entry', item, entry: null })}
          />
        }
        onEndReached={() => result.loadNextPage(entries.length)}
        testID="routine-list"
      />
      {sheet?.kind === 'item' && <RoutineItemSheet item={sheet.item} onClose={closeSheet} />}
      {sheet?.kind === 'entry' && (
        <RoutineEntrySheet item={sheet.item} entry={sheet.entry} onClose={closeSheet} />
      )}
    </>
  );
}
