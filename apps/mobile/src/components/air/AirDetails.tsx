import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function AirDetails(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
