import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { selectTips, type Tip } from '@catkin/core/tips';

import { TIP_TEXTS } from '../../format/forecast/tip-text';
import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Column } from '../ui/Column';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

const TIP_ICONS: Record<Tip, IconName> = {
  limitExertion: 'barbell-outline',
  avoidStorms: 'thunderstorm-outline',
  avoidWind: 'flag-outline',
  closeWindows: 'home-outline',
  openWindows: 'home-outline',
  rinseOff: 'water-outline',
  dryLaundryIndoors: 'shirt-outline',
  wearSunglasses: 'glasses-outline',
  washBedding: 'bed-outline',
};

export function TipsCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const isStacked = useIsStacked();
  const isGeneral = snapshot.stale || snapshot.topAllergen === null;
  return (
    <Card testID="tips">
      <CardHeader title={isGeneral ? 'General tips' : 'For a day like this'} />
      {selectTips(snapshot).map((tip) => (
        <Row key={tip} gap="md" accessible>
          {!isStacked && <IconTile name={TIP_ICONS[tip]} />}
          <Column isFlexible>
            <AppText variant="bodyStrong">{TIP_TEXTS[tip].title}</AppText>
            <AppText variant="secondary">{TIP_TEXTS[tip].reason}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
