import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { hasPollenData } from '@catkin/core/forecast';

import { POLLEN_CREDIT } from '../../format/labels';
import { MissingSourceState } from '../conditions/MissingSourceState';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Deferred } from '../ui/screen/Deferred';
import { FoodsCard } from './FoodsCard';
import { PollenBreakdown } from './PollenBreakdown';
import { SeasonsCard } from './SeasonsCard';
import { TipsCard } from './TipsCard';

export function PollenDetails({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const { allergens, stale } = snapshot;
  return (
    <>
      {hasPollenData(snapshot) ? (
        <Card testID="pollen-levels">
          <PollenBreakdown levels={snapshot} allergens={allergens} isStale={stale} />
          <AppText variant="caption">{POLLEN_CREDIT}</AppText>
        </Card>
      ) : (
        <MissingSourceState snapshot={snapshot} source="pollen" />
      )}
      <Deferred>
        <SeasonsCard snapshot={snapshot} />
        <TipsCard snapshot={snapshot} />
        <FoodsCard allergens={allergens} />
      </Deferred>
    </>
  );
}
