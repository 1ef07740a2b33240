import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function PollenDetails(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
