import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeRequestFailure } from '../../format/request-text';
import { useConditionsRequest, useIsOnline } from '../../hooks/use-conditions';
import { useLocation } from '../../hooks/use-settings';
import { EmptyState } from '../ui/feedback/EmptyState';

/** What a screen shows while the active location has no conditions. */
export function ConditionsPlaceholder({ skeleton }: { skeleton: ReactNode }) {
  const location = useLocation();
  const isOnline = useIsOnline();
  const { error, isPending, retry } = useConditionsRequest();

  if (!location) {
    return (
      <EmptyState
        icon="location-outline"
        title="Where are you?"
        text="Pick a place to see its pollen, air and weather."
        action={{ label: 'Choose a place', onPress: () => router.push('/location') }}
      />
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={`No reading for ${location.label} yet`}
      text={`${describeRequestFailure(error, isOnline)} Check-ins still save.`}
      action={{ label: 'Retry', onPress: retry, isBusy: isPending }}
      testID="conditions-error"
    />
  );
}
