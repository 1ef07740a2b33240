import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function WeekOutlookCard(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
