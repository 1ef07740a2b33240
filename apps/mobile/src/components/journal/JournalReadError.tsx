import { EmptyState } from '../ui/feedback/EmptyState';

export function JournalReadError({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't open your journal"
      text="Catkin couldn't read it from this phone's storage. Nothing was changed or deleted."
      action={{ label: 'Retry', onPress: onRetry }}
      testID="journal-error"
    />
  );
}
