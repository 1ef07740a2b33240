import type { RoutineItem } from '@catkin/core/journal';
import { AccessibilityInfo } from 'react-native';

import { WRITE_FAILURE_TEXT } from '../../format/journal/journal-text';
import { useApp } from '../../hooks/use-app';
import { moveRoutineItem } from '../../services/routine/routine-items';
import { reportFailure } from '../../services/snackbar';
import { IconButton } from '../ui/controls/IconButton';
import { Row } from '../ui/Row';
import { ItemRow } from './ItemRow';

interface EditableItemRowProps {
  item: RoutineItem;
  index: number;
  itemCount: number;
  onPress: () => void;
}

/** Reorders with buttons rather than by dragging, so that screen readers and switches can too. */
export function EditableItemRow({ item, index, itemCount, onPress }: EditableItemRowProps) {
  const app = useApp();

  async function moveItem(offset: number) {
    if (await reportFailure(app, moveRoutineItem(app, item.id, offset), WRITE_FAILURE_TEXT)) {
      const position = index + offset + 1;
      AccessibilityInfo.announceForAccessibility(`${item.name} is now ${position} of ${itemCount}`);
    }
  }

  return (
    <ItemRow
      name={item.name}
      detail={item.unit ? `Unit: ${item.unit}` : 'No unit'}
      accessibilityHint="Renames or deletes it"
      onPress={onPress}
    >
      <Row gap="xs">
        <IconButton
          icon="arrow-up"
          label={`Move ${item.name} up`}
          isDisabled={index === 0}
          onPress={() => void moveItem(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${item.name} down`}
          isDisabled={index === itemCount - 1}
          onPress={() => void moveItem(1)}
        />
      </Row>
    </ItemRow>
  );
}
