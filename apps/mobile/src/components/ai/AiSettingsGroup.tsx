import { canSendHealth } from '@catkin/core/ai';

import { useAiConsent } from '../../hooks/premium/use-ai-consent';
import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { useSetting } from '../../hooks/use-settings';
import {
  openConsentSheet,
  withdrawAiConsent,
  withdrawHealthConsent,
} from '../../services/ai/ai-consent';
import { openUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { ListGroup } from '../ui/lists/ListGroup';
import { SwitchRow } from '../ui/lists/SwitchRow';

/** A former subscriber can still withdraw consent here. */
export function AiSettingsGroup() {
  const app = useApp();
  const isPremium = useIsPremium();
  const consent = useAiConsent();
  const healthConnected = useSetting('healthConnected');
  const askForConsent = () => (isPremium ? openConsentSheet(app) : openUpgradeSheet(app));
  return (
    <ListGroup
      title="AI"
      footer="While this is on, a short summary of your allergens and today's numbers goes to an AI provider. It never includes your location or notes."
    >
      <SwitchRow
        icon="sparkles-outline"
        title="AI readings"
        hint={isPremium ? 'Morning reading and air explanations' : 'Needs Premium'}
        value={consent !== null}
        onChange={(isOn) => (isOn ? askForConsent() : void withdrawAiConsent(app))}
        testID="ai-switch"
      />
      {consent && healthConnected && (
        <SwitchRow
          icon="heart-outline"
          title="Include health data"
          hint="Sleep, HRV and resting heart rate"
          value={canSendHealth(consent, healthConnected)}
          onChange={(isOn) =>
            isOn ? askForConsent() : void withdrawHealthConsent(app, 'declined')
          }
          testID="ai-health-switch"
        />
      )}
    </ListGroup>
  );
}
