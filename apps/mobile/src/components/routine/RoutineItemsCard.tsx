import type { RoutineItem } from '@catkin/core/journal';
import { Fragment, useState } from 'react';

import type { ActiveRoutineItem } from '../../db/journal/routine-log';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { TextButton } from '../ui/controls/TextButton';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/feedback/EmptyState';
import { EditableItemRow } from './EditableItemRow';
import { LoggableItemRow } from './LoggableItemRow';

interface RoutineItemsCardProps {
  activeItems: ActiveRoutineItem[];
  /** Null adds an item. */
  onOpenItemForm: (item: RoutineItem | null) => void;
  onOpenEntryForm: (item: RoutineItem) => void;
}

export function RoutineItemsCard({
  activeItems,
  onOpenItemForm,
  onOpenEntryForm,
}: RoutineItemsCardProps) {
  const [isEditing, setIsEditing] = useState(false);
  const addAction = {
    label: 'Add an item',
    testID: 'routine-add',
    onPress: () => {
      setIsEditing(false);
      onOpenItemForm(null);
    },
  };

  if (activeItems.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Track what you do"
        text="Add a tablet, a spray or a habit like an evening shower, then log it with one tap."
        action={addAction}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        title="Your routine"
        subtitle={
          isEditing ? 'Tap a name to rename or delete it.' : 'Tap a name to add an amount or time.'
        }
      >
        <TextButton
          label={isEditing ? 'Done' : 'Edit list'}
          onPress={() => setIsEditing(!isEditing)}
          testID="routine-edit"
        />
      </CardHeader>
      {activeItems.map(({ item, lastEntry }, index) => (
        <Fragment key={item.id}>
          <Divider />
          {isEditing ? (
            <EditableItemRow
              item={item}
              index={index}
              itemCount={activeItems.length}
              onPress={() => onOpenItemForm(item)}
            />
          ) : (
            <LoggableItemRow
              item={item}
              lastEntry={lastEntry}
              onPress={() => onOpenEntryForm(item)}
            />
          )}
        </Fragment>
      ))}
      <Divider />
      <TextButton {...addAction} icon="add" />
    </Card>
  );
}
