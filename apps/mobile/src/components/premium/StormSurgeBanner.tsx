import type { ConditionsSnapshot } from '@catkin/core/conditions';

export function StormSurgeBanner(_props: { snapshot: ConditionsSnapshot }) {
  return null;
}
