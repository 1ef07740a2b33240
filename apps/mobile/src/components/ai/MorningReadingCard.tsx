import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function MorningReadingCard(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
