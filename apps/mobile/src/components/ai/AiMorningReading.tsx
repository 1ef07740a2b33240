import { isReadingCurrent } from '@catkin/core/ai';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatStandardReading } from '../../format/standard-reading';
import { useReadings } from '../../hooks/premium/use-readings';
import { useColors } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { AiFailureBanner } from './AiFailureBanner';
import { EarlierReading } from './EarlierReading';
import { MorningReadingFrame } from './MorningReadingFrame';

/** The AI reading while it still describes `snapshot`; otherwise the standard one. */
export function AiMorningReading({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const colors = useColors();
  const { readings, request, sendRequest } = useReadings('ai_morning');
  const reading = readings?.[0];
  if (reading && isReadingCurrent(reading, snapshot)) {
    return <MorningReadingFrame text={reading.text} isAiWritten />;
  }

  const isMissing = !reading && !snapshot.stale;
  return (
    <MorningReadingFrame text={formatStandardReading(snapshot)}>
      {reading && <EarlierReading reading={reading} />}
      {isMissing && request.status === 'pending' && (
        <Row aria-live="polite" testID="morning-reading-pending">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="secondary" style={styles.status}>
            Writing your AI reading…
          </AppText>
        </Row>
      )}
      {isMissing && request.status === 'failed' && (
        <AiFailureBanner
          failure={request.failure}
          consequence="This is the standard reading."
          onRetry={sendRequest}
        />
      )}
    </MorningReadingFrame>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
