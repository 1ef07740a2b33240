import { DAILY_READING_LIMITS } from '@catkin/core/ai';
import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { useAiConsent } from '../../hooks/premium/use-ai-consent';
import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { openConsentSheet } from '../../services/ai/ai-consent';
import { LockedPreview } from '../premium/LockedPreview';
import { AirExplanations } from './AirExplanations';
import { ExplainButton } from './ExplainButton';
import { ExplanationCard } from './ExplanationCard';

const EXAMPLE_TEXT =
  'Fine particles are behind most of this reading, and light wind lets them linger. Ozone is low, so a walk is easier away from busy roads.';

export function ExplainAirCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const app = useApp();
  const isPremium = useIsPremium();
  const consent = useAiConsent();

  if (!isPremium) {
    return (
      <LockedPreview
        benefit={`The air in plain words, ${DAILY_READING_LIMITS.decoder} times a day.`}
        testID="explain-air-locked"
      >
        <ExplanationCard text={EXAMPLE_TEXT} />
      </LockedPreview>
    );
  }
  if (!consent) {
    return (
      <ExplainButton
        caption="Uses AI. You'll see what is sent first."
        onPress={() => openConsentSheet(app)}
      />
    );
  }
  return <AirExplanations hasAirData={!snapshot.stale && snapshot.aqi.overall !== null} />;
}
