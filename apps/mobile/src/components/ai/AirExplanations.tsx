import { countRemainingReadings, DAILY_READING_LIMITS, type Reading } from '@catkin/core/ai';

import { useReadingOrigin } from '../../hooks/premium/use-reading-origin';
import { useReadings } from '../../hooks/premium/use-readings';
import { Column } from '../ui/Column';
import { Banner } from '../ui/feedback/Banner';
import { AiFailureBanner } from './AiFailureBanner';
import { EarlierReading } from './EarlierReading';
import { ExplainButton } from './ExplainButton';
import { ExplanationCard } from './ExplanationCard';

const DAILY_LIMIT = DAILY_READING_LIMITS.decoder;

/** Today's explanations, and the button that asks for another. */
export function AirExplanations({ hasAirData }: { hasAirData: boolean }) {
  const { readings, request, sendRequest } = useReadings('decoder');
  const [latest, ...earlier] = readings ?? [];
  const remainingCount = readings && countRemainingReadings('decoder', readings.length);
  const counter =
    remainingCount === undefined
      ? `Up to ${DAILY_LIMIT} a day`
      : `${remainingCount} of ${DAILY_LIMIT} left`;
  return (
    <Column gap="md">
      {latest && <ExplanationList latest={latest} earlier={earlier} />}
      {request.status === 'failed' && hasAirData && (
        <AiFailureBanner
          failure={request.failure}
          consequence="That try wasn't counted."
          onRetry={sendRequest}
        />
      )}
      {request.status === 'limitReached' && remainingCount === 0 && (
        <Banner
          icon="hourglass-outline"
          title="Limit reached today"
          text={`You get ${DAILY_LIMIT} more explanations tomorrow. Today's stay here to reread.`}
          testID="explain-air-limit"
        />
      )}
      <ExplainButton
        caption={hasAirData ? counter : 'Available once fresh air data arrives'}
        onPress={sendRequest}
        isBusy={request.status === 'pending'}
        isDisabled={!hasAirData}
      />
    </Column>
  );
}

function ExplanationList({ latest, earlier }: { latest: Reading; earlier: Reading[] }) {
  return (
    <ExplanationCard text={latest.text} subtitle={useReadingOrigin(latest)}>
      {earlier.map((reading) => (
        <EarlierReading key={reading.id} reading={reading} />
      ))}
    </ExplanationCard>
  );
}
