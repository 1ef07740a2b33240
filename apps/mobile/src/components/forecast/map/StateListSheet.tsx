import type { MapLayer, StateGroup } from '@catkin/core/forecast';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Sheet } from '../../ui/sheets/Sheet';
import { MapKey } from './MapKey';

interface StateListSheetProps {
  title: string;
  caption: string;
  kind: MapLayer['kind'];
  groups: StateGroup<{ name: string }>[];
  onClose: () => void;
}

/** The map's values as text. */
export function StateListSheet({ title, caption, kind, groups, onClose }: StateListSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} testID="map-list">
      <AppText variant="secondary">{caption}</AppText>
      {groups.map(({ value, states }) => (
        <Column key={String(value)} gap="xs" accessible>
          <MapKey value={value} kind={kind} variant="bodyStrong" />
          <AppText color="secondaryText">
            {states
              .map(({ name }) => name)
              .sort()
              .join(', ')}
          </AppText>
        </Column>
      ))}
    </Sheet>
  );
}
