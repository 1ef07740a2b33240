import type { ConditionsSnapshot } from '@catkin/core/conditions';
import type { ReactNode } from 'react';

import { usePlaceAndTime } from '../../hooks/forecast/use-place-and-time';
import { usePullToRefresh } from '../../hooks/use-conditions';
import { Screen } from '../ui/screen/Screen';
import { StackHeader } from '../ui/screen/StackHeader';
import { ConditionsGate } from './ConditionsGate';

interface DetailScreenProps {
  title: string;
  skeleton: ReactNode;
  children: (snapshot: ConditionsSnapshot) => ReactNode;
  testID: string;
}

/** A screen that opens from Today and shows one part of the conditions. */
export function DetailScreen({ title, testID, ...gateProps }: DetailScreenProps) {
  const refresh = usePullToRefresh();
  const subtitle = usePlaceAndTime();
  return (
    <Screen refresh={refresh} testID={testID}>
      <StackHeader title={title} subtitle={subtitle} />
      <ConditionsGate {...gateProps} />
    </Screen>
  );
}
