import { getLocalDate, getLocalTime } from '@catkin/core/dates';
import type { RoutineEntry, RoutineItem } from '@catkin/core/journal';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { routineEntryFormSchema } from '../../format/journal/form-schemas';
import { useApp } from '../../hooks/use-app';
import { useNowMs, useTimezone } from '../../hooks/use-time';
import {
  deleteRoutineEntry,
  getEntryInstantMs,
  logRoutineEntry,
  updateRoutineEntry,
} from '../../services/routine/routine-entries';
import { FormActions } from '../journal/FormActions';
import { FormTextField } from '../journal/FormTextField';
import { useSheetWrite } from '../journal/use-sheet-write';
import { Sheet } from '../ui/sheets/Sheet';
import { DateTimeField } from './DateTimeField';

interface RoutineEntrySheetProps {
  item: RoutineItem;
  /** Null logs a new entry. */
  entry: RoutineEntry | null;
  onClose: () => void;
}

export function RoutineEntrySheet({ item, entry, onClose }: RoutineEntrySheetProps) {
  const app = useApp();
  const nowMs = useNowMs();
  const timezone = useTimezone();
  const { sheetRef, status, runWrite } = useSheetWrite();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(routineEntryFormSchema),
    defaultValues: {
      amount: entry?.amount?.toString() ?? '',
      dateTime: {
        localDate: entry?.localDate ?? getLocalDate(nowMs, timezone),
        localTime: getLocalTime(entry ? Date.parse(entry.at) : nowMs, timezone),
      },
    },
  });
  const { unit } = entry ?? item;

  const submitForm = handleSubmit(async ({ amount, dateTime }) => {
    // An untouched time is left out, so that an entry from another zone keeps its instant.
    const initial = formState.defaultValues?.dateTime;
    const isTimeChanged =
      dateTime.localDate !== initial?.localDate || dateTime.localTime !== initial.localTime;
    if (isTimeChanged && getEntryInstantMs(app, dateTime) > app.clock.getNowMs()) {
      setError('dateTime', { message: "That time hasn't come yet." });
      return;
    }
    const input = { amount, dateTime: isTimeChanged ? dateTime : undefined };
    await (entry
      ? runWrite(updateRoutineEntry(app, entry.id, input), 'Entry saved')
      : runWrite(logRoutineEntry(app, item, input), `${item.name} logged`));
  });
  const deleteAction = entry && {
    label: 'Remove entry',
    onPress: () => void runWrite(deleteRoutineEntry(app, entry.id), 'Entry removed'),
  };

  return (
    <Sheet
      ref={sheetRef}
      title={entry ? item.name : `Log ${item.name}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      testID="routine-entry-sheet"
    >
      <FormTextField
        control={control}
        name="amount"
        label={unit ? `Amount in ${unit} (optional)` : 'Amount (optional)'}
        inputMode="decimal"
        testID="amount-input"
      />
      <Controller
        control={control}
        name="dateTime"
        render={({ field, fieldState }) => (
          <DateTimeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormActions status={status} onSave={() => void submitForm()} deleteAction={deleteAction} />
    </Sheet>
  );
}
