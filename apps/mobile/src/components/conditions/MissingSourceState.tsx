import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { describeMissingSource, type DetailSource } from '../../format/forecast/source-text';
import { useMissingSourceAction } from '../../hooks/forecast/use-missing-source-action';
import { EmptyState } from '../ui/feedback/EmptyState';

interface MissingSourceStateProps {
  snapshot: ConditionsSnapshot;
  source: DetailSource;
}

export function MissingSourceState({ snapshot, source }: MissingSourceStateProps) {
  const action = useMissingSourceAction(snapshot, source);
  return (
    <EmptyState
      icon={source === 'pollen' ? 'leaf-outline' : 'cloud-outline'}
      title={`No ${source} data`}
      text={describeMissingSource(snapshot, source)}
      action={action}
      testID={`${source}-missing`}
    />
  );
}
