import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function ShareButton(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
