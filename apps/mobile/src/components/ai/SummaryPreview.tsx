import type { AiSummary } from '@catkin/core/ai';

import { listSummaryRows } from '../../format/premium/summary-text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { Column } from '../ui/Column';
import { Disclosure } from './Disclosure';

/** `summary` is null without fresh conditions. */
export function SummaryPreview({ summary }: { summary: AiSummary | null }) {
  return (
    <Card testID="ai-summary">
      <CardHeader title="What would be sent now" />
      {summary ? (
        <>
          <Column gap="sm">
            {listSummaryRows(summary).map(({ label, text }) => (
              <AppText key={label} variant="secondary">
                <AppText variant="secondaryStrong">{label}: </AppText>
                {text}
              </AppText>
            ))}
          </Column>
          <Disclosure label="The exact message" testID="ai-summary-toggle">
            <AppText variant="caption" selectable testID="ai-summary-json">
              {JSON.stringify(summary, null, 2)}
            </AppText>
          </Disclosure>
        </>
      ) : (
        <AppText variant="secondary">
          {"Nothing, until today's conditions arrive. Older data is never sent."}
        </AppText>
      )}
    </Card>
  );
}
