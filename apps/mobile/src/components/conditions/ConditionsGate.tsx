import type { ConditionsSnapshot } from '@catkin/core/conditions';
import type { ReactNode } from 'react';

import { useSnapshot } from '../../hooks/use-conditions';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { ConditionsBanner } from './ConditionsBanner';
import { ConditionsPlaceholder } from './ConditionsPlaceholder';

interface ConditionsGateProps {
  skeleton?: ReactNode;
  children: (snapshot: ConditionsSnapshot) => ReactNode;
}

/** Renders `children` once there are conditions, and the loading, error, offline and stale states. */
export function ConditionsGate({
  skeleton = <SkeletonCard rowCount={5} />,
  children,
}: ConditionsGateProps) {
  const snapshot = useSnapshot();
  if (!snapshot) return <ConditionsPlaceholder skeleton={skeleton} />;
  return (
    <>
      <ConditionsBanner snapshot={snapshot} />
      {children(snapshot)}
    </>
  );
}
