import { MIN_PATTERN_UPI, type Insights } from '@catkin/core/insights';
import { useState } from 'react';

import { describePatternsContext } from '../../format/insights/insights-text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { TextButton } from '../ui/controls/TextButton';
import { PatternRow } from './PatternRow';

const COLLAPSED_ROW_COUNT = 6;

export function PatternsCard({ insights, testID }: { insights: Insights; testID?: string }) {
  const { patterns } = insights;
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card testID={testID}>
      <CardHeader
        title="Patterns"
        subtitle={`Rough days when each pollen was ${MIN_PATTERN_UPI} or more`}
      >
        {patterns.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${patterns.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </CardHeader>
      {visiblePatterns.map((pattern) => (
        <PatternRow key={pattern.allergen} pattern={pattern} />
      ))}
      <AppText variant={patterns.length > 0 ? 'secondary' : 'body'}>
        {describePatternsContext(insights)}
      </AppText>
    </Card>
  );
}
