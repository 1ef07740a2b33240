import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { router } from 'expo-router';

import type { DetailSource } from '../../format/forecast/source-text';
import { useConditionsRequest } from '../use-conditions';

/** What the user can do about a source without values. A retry cannot add coverage. */
export function useMissingSourceAction({ sources }: ConditionsSnapshot, source: DetailSource) {
  const { isPending, retry } = useConditionsRequest();
  return sources[source].status === 'not_covered'
    ? { label: 'Choose another place', onPress: () => router.push('/location') }
    : { label: 'Retry', onPress: retry, isBusy: isPending };
}
