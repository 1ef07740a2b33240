import type { AiConsent } from '@catkin/core/ai';
import { useRef, useState } from 'react';

import { useAiConsent } from '../../hooks/premium/use-ai-consent';
import { useSummaryPreview } from '../../hooks/premium/use-summary-preview';
import { useApp } from '../../hooks/use-app';
import { useSetting } from '../../hooks/use-settings';
import { closeConsentSheet, grantAiConsent } from '../../services/ai/ai-consent';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import { Sheet, type SheetHandle } from '../ui/sheets/Sheet';
import { SummaryPreview } from './SummaryPreview';

const CONDITIONS_TEXT =
  "To write your readings, Catkin sends your allergens, the grade and today's pollen, air and weather numbers to an outside AI provider.";
const HEALTH_TEXT =
  'If you agree, your sleep, heart rate variability and resting heart rate, with your usual levels, go to the AI provider too.';
const RETENTION_TEXT =
  "The provider may keep what it receives; Catkin's server doesn't. Your location, check-ins, notes and symptoms are never sent to it. AI can make mistakes, and you can turn it off in Settings at any time.";

/** Asks to turn AI on or, when it is already on, to add health data. */
export function AiConsentSheet() {
  const app = useApp();
  const sheetRef = useRef<SheetHandle>(null);
  // Fixed at mount, so that the text stays the same while the sheet slides away.
  const [isAiOn] = useState(useAiConsent() !== null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const healthConnected = useSetting('healthConnected');
  const { summary, isLoading } = useSummaryPreview(healthConnected);
  const closeSheet = () => sheetRef.current?.close();

  function grantConsent(health: AiConsent['health']) {
    grantAiConsent(app, { health }).then(closeSheet, (error: unknown) => {
      console.warn('AI consent could not be stored', error);
      setHasSaveFailed(true);
    });
  }

  return (
    <Sheet
      ref={sheetRef}
      title={isAiOn ? 'Add health data to AI readings?' : 'Turn on AI readings?'}
      onClose={() => closeConsentSheet(app)}
      testID="ai-consent-sheet"
    >
      {!isAiOn && <AppText>{CONDITIONS_TEXT}</AppText>}
      {healthConnected && <AppText>{HEALTH_TEXT}</AppText>}
      <SummaryPreview summary={summary} />
      <AppText variant="secondary">{RETENTION_TEXT}</AppText>
      {hasSaveFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="veryHigh"
          text="Couldn't save your choice, so nothing has changed. Try again."
        />
      )}
      <Column gap="sm">
        <Button
          label={healthConnected ? 'Agree, with health data' : 'Agree and turn on'}
          onPress={() => grantConsent(healthConnected ? 'allowed' : 'unasked')}
          isDisabled={isLoading}
          testID="ai-consent-agree"
        />
        {healthConnected && !isAiOn && (
          <Button
            label="Agree, without health data"
            variant="secondary"
            onPress={() => grantConsent('declined')}
            testID="ai-consent-without-health"
          />
        )}
        <Button label="Not now" variant="plain" onPress={closeSheet} testID="ai-consent-decline" />
      </Column>
    </Sheet>
  );
}
