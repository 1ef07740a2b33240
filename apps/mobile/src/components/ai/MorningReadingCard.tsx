import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { useStore } from 'zustand';

import { formatStandardReading } from '../../format/standard-reading';
import { useAiConsent } from '../../hooks/premium/use-ai-consent';
import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { openConsentSheet } from '../../services/ai/ai-consent';
import { openUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { TextButton } from '../ui/controls/TextButton';
import { AiMorningReading } from './AiMorningReading';
import { MorningReadingFrame } from './MorningReadingFrame';

/** Shows the standard reading at once. Only a subscriber with AI on reads the database. */
export function MorningReadingCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const app = useApp();
  const isPremium = useIsPremium();
  const consent = useAiConsent();
  const isConsentLoaded = useStore(app.stores.ai, (state) => state.isConsentLoaded);
  if (isPremium && consent) return <AiMorningReading snapshot={snapshot} />;

  return (
    <MorningReadingFrame text={formatStandardReading(snapshot)}>
      {!isPremium && (
        <TextButton
          label="Get a personal reading with Premium"
          icon="lock-closed-outline"
          onPress={() => openUpgradeSheet(app)}
          testID="morning-reading-upgrade"
        />
      )}
      {isPremium && isConsentLoaded && (
        <TextButton
          label="Turn on AI readings"
          icon="sparkles-outline"
          onPress={() => openConsentSheet(app)}
          testID="morning-reading-consent"
        />
      )}
    </MorningReadingFrame>
  );
}
