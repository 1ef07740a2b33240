import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function ExplainAirCard(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
