import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { findStormSurge } from '@catkin/core/storm-surge';

import { formatStormChance, formatStormSurge } from '../../format/premium/storm-surge-text';
import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { openUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { Banner } from '../ui/feedback/Banner';

const TITLE = 'Thunderstorms and pollen';

export function StormSurgeBanner({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const app = useApp();
  const isPremium = useIsPremium();
  const surge = findStormSurge(snapshot);
  if (!surge) return null;

  return isPremium ? (
    <Banner
      icon="thunderstorm-outline"
      tone="high"
      title={TITLE}
      text={formatStormSurge(surge, snapshot.estimated)}
      testID="storm-surge"
    />
  ) : (
    <Banner
      icon="lock-closed-outline"
      title={TITLE}
      text={`${formatStormChance(surge)} Premium shows what that means for pollen.`}
      action={{ label: 'Unlock', onPress: () => openUpgradeSheet(app) }}
      testID="storm-surge-locked"
    />
  );
}
