import { WRITE_FAILURE_TEXT } from '../../format/journal/journal-text';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import type { SheetWriteStatus } from './use-sheet-write';

interface FormActionsProps {
  status: SheetWriteStatus;
  onSave: () => void;
  deleteAction: { label: string; onPress: () => void } | null;
}

export function FormActions({ status, onSave, deleteAction }: FormActionsProps) {
  const isWriting = status === 'writing';
  return (
    <Column gap="sm">
      {status === 'failed' && (
        <Banner icon="alert-circle-outline" tone="veryHigh" text={WRITE_FAILURE_TEXT} />
      )}
      <Button label="Save" onPress={onSave} isDisabled={isWriting} testID="form-save" />
      {deleteAction && (
        <Button
          {...deleteAction}
          variant="destructive"
          isDisabled={isWriting}
          testID="form-delete"
        />
      )}
    </Column>
  );
}
