import type { RoutineItem } from '@catkin/core/journal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { routineItemFormSchema } from '../../format/journal/form-schemas';
import { useApp } from '../../hooks/use-app';
import { createRoutineItem, updateRoutineItem } from '../../services/routine/routine-items';
import { FormActions } from '../journal/FormActions';
import { FormTextField } from '../journal/FormTextField';
import { useSheetWrite } from '../journal/use-sheet-write';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/sheets/Sheet';

interface RoutineItemSheetProps {
  /** Null adds an item. */
  item: RoutineItem | null;
  onClose: () => void;
}

export function RoutineItemSheet({ item, onClose }: RoutineItemSheetProps) {
  const app = useApp();
  const { sheetRef, status, runWrite } = useSheetWrite();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(routineItemFormSchema),
    mode: 'onChange',
    defaultValues: { name: item?.name ?? '', unit: item?.unit ?? '' },
  });

  const submitForm = handleSubmit((values) =>
    item
      ? runWrite(updateRoutineItem(app, item.id, values), `${values.name} saved`)
      : runWrite(createRoutineItem(app, values), `${values.name} added`),
  );
  const deleteAction = item && {
    label: 'Delete item',
    onPress: () =>
      void runWrite(updateRoutineItem(app, item.id, { archived: true }), `${item.name} deleted`),
  };

  return (
    <Sheet
      ref={sheetRef}
      title={item ? 'Edit item' : 'New item'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      testID="routine-item-sheet"
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Nasal spray"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
        testID="item-name-input"
      />
      <FormTextField
        control={control}
        name="unit"
        label="Unit (optional)"
        placeholder="mg, sprays, minutes"
        autoCapitalize="none"
        returnKeyType="done"
        testID="item-unit-input"
      />
      <FormActions status={status} onSave={() => void submitForm()} deleteAction={deleteAction} />
      {item && (
        <AppText variant="secondary" isCentered>
          What you already logged stays in your journal.
        </AppText>
      )}
    </Sheet>
  );
}
