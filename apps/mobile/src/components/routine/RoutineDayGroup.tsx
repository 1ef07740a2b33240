import type { RoutineDay, RoutineEntry, RoutineItem } from '@catkin/core/journal';

import { formatTimestamp } from '../../format/dates';
import { formatEntryAmount, formatJournalDate } from '../../format/journal/journal-text';
import { useFormatPreferences } from '../../hooks/use-settings';
import { useTimezone, useToday } from '../../hooks/use-time';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';

interface RoutineDayGroupProps {
  day: RoutineDay;
  itemsById: Map<string, RoutineItem>;
  onEditEntry: (item: RoutineItem, entry: RoutineEntry) => void;
}

export function RoutineDayGroup({ day, itemsById, onEditEntry }: RoutineDayGroupProps) {
  const today = useToday();
  const timezone = useTimezone();
  const preferences = useFormatPreferences();
  return (
    <ListGroup title={formatJournalDate(day.localDate, today)}>
      {day.entries.map((entry) => {
        const item = itemsById.get(entry.itemId);
        const time = formatTimestamp(entry.at, timezone, preferences);
        const amount = formatEntryAmount(entry);
        return (
          item && (
            <ListRow
              key={entry.id}
              icon="checkmark"
              title={item.name}
              hint={amount ? `${time} · ${amount}` : time}
              onPress={() => onEditEntry(item, entry)}
              testID="routine-entry"
            />
          )
        );
      })}
    </ListGroup>
  );
}
