import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { getSnapshotTone, getUpiTone } from '../../constants/tones';
import { formatAge, formatWeekday } from '../../format/dates';
import { formatAqi, formatTopPollen } from '../../format/snapshot-text';
import { useNowMs } from '../../hooks/use-time';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { LevelBar } from '../ui/meters/LevelBar';
import { Row } from '../ui/Row';
import { RING_SIZES } from './hero/GradeHero';
import { GradeRings } from './hero/GradeRings';

/** Today on a cover screen: the grade and the top pollen. */
export function GlanceCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const nowMs = useNowMs();
  const upi = snapshot.topAllergen?.upi ?? null;
  return (
    <Card tone={getSnapshotTone(snapshot)} testID="glance">
      <Row gap="lg">
        <GradeRings snapshot={snapshot} size={RING_SIZES.compact} />
        <Column gap="sm" isFlexible>
          <AppText variant="secondary">
            {snapshot.location.label} · {formatWeekday(snapshot.localDate)}
          </AppText>
          <AppText variant="heading" role="heading">
            {formatTopPollen(snapshot)}
          </AppText>
          <LevelBar upi={upi} tone={snapshot.stale ? 'none' : getUpiTone(upi)} />
          <Column>
            <AppText variant="secondaryStrong">{formatAqi(snapshot.aqi.overall)}</AppText>
            <AppText variant="caption" testID="snapshot-age">
              Updated {formatAge(snapshot.fetchedAt, nowMs)}
            </AppText>
          </Column>
        </Column>
      </Row>
    </Card>
  );
}
