import type { Insights, LevelCounts } from '@catkin/core/insights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  describeExcludedCheckIns,
  describeLimit,
  NO_LIMIT_REASON,
  NOT_ENOUGH_DATA,
} from '../../format/insights/insights-text';
import { getUpiLabel } from '../../format/labels';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { LevelTiles } from './LevelTiles';

function LimitValue({ limit }: { limit: LevelCounts }) {
  return (
    <Row accessible gap="md">
      <AppText variant="hero" color="accent">
        {limit.upi}
      </AppText>
      <Column isFlexible>
        <AppText variant="heading">{getUpiLabel(limit.upi)}</AppText>
        <AppText variant="secondary">{describeLimit(limit)}</AppText>
      </Column>
    </Row>
  );
}

interface LimitCardProps {
  insights: Insights;
  /** A link beside the title. */
  children?: ReactNode;
  testID?: string;
}

export function LimitCard({ insights, children, testID }: LimitCardProps) {
  const { limit, levels } = insights;
  const excludedText = describeExcludedCheckIns(insights);
  return (
    <Card tone="accent" testID={testID}>
      <Row isSpread canWrap gap="md">
        <AppText variant="label" role="heading" style={styles.title}>
          Your pollen limit
        </AppText>
        {children}
      </Row>
      {limit ? (
        <LimitValue limit={limit} />
      ) : (
        <Column gap="xs">
          <AppText variant="heading">{NOT_ENOUGH_DATA}</AppText>
          <AppText variant="secondary">{NO_LIMIT_REASON} Keep checking in.</AppText>
        </Column>
      )}
      <LevelTiles levels={levels} limitUpi={limit?.upi ?? null} />
      {limit?.upi === 0 && (
        <AppText variant="secondary">
          Your days are often rough without your pollens, so something else may play a part.
        </AppText>
      )}
      {excludedText ? <AppText variant="secondary">{excludedText}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
