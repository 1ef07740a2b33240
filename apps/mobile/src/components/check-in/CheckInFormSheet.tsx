import type { LocalDate } from '@catkin/core/dates';
import { countCharacters, MAX_NOTE_LENGTH, type CheckIn } from '@catkin/core/journal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { checkInFormSchema } from '../../format/journal/form-schemas';
import { useApp } from '../../hooks/use-app';
import { deleteCheckIn, saveCheckIn } from '../../services/journal/check-ins';
import { FormActions } from '../journal/FormActions';
import { FormField } from '../journal/FormField';
import { FormTextField } from '../journal/FormTextField';
import { useSheetWrite } from '../journal/use-sheet-write';
import { Sheet } from '../ui/sheets/Sheet';
import { FeelingButtons } from './FeelingButtons';
import { SymptomChips } from './SymptomChips';

interface CheckInFormSheetProps {
  title: string;
  localDate: LocalDate;
  /** Read once: the sheet keeps its content while it closes after a write. */
  initialCheckIn: CheckIn | null;
  onClose: () => void;
}

export function CheckInFormSheet({
  title,
  localDate,
  initialCheckIn,
  onClose,
}: CheckInFormSheetProps) {
  const app = useApp();
  const [checkIn] = useState(initialCheckIn);
  const { sheetRef, status, runWrite } = useSheetWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(checkInFormSchema),
    mode: 'onChange',
    defaultValues: {
      feeling: checkIn?.feeling ?? null,
      symptoms: checkIn?.symptoms ?? [],
      note: checkIn?.note ?? '',
    },
  });
  const noteLength = countCharacters(useWatch({ control, name: 'note' }).trim());

  const submitForm = handleSubmit((values) =>
    runWrite(saveCheckIn(app, { ...values, localDate }), 'Check-in saved'),
  );
  const deleteAction = checkIn && {
    label: 'Delete check-in',
    onPress: () => void runWrite(deleteCheckIn(app, localDate), 'Check-in deleted'),
  };

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      testID="check-in-sheet"
    >
      <Controller
        control={control}
        name="feeling"
        render={({ field, fieldState }) => (
          <FormField label="How you felt" error={fieldState.error?.message}>
            <FeelingButtons selected={field.value} onSelect={field.onChange} testID="feeling" />
          </FormField>
        )}
      />
      <Controller
        control={control}
        name="symptoms"
        render={({ field }) => (
          <FormField label="Symptoms (optional)">
            <SymptomChips selected={field.value} onChange={field.onChange} />
          </FormField>
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Anything you want to remember"
        hint={`${noteLength} of ${MAX_NOTE_LENGTH}`}
        multiline
        testID="note-input"
      />
      <FormActions status={status} onSave={() => void submitForm()} deleteAction={deleteAction} />
    </Sheet>
  );
}
