import { useRef } from 'react';

import { useAiConsent } from '../../hooks/premium/use-ai-consent';
import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { closeUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import { Sheet, type SheetHandle } from '../ui/sheets/Sheet';
import { BenefitList } from './BenefitList';
import { UpgradeOffer } from './UpgradeOffer';

/** The offer becomes a confirmation as soon as the entitlement arrives, by whatever route. */
export function UpgradeSheet() {
  const app = useApp();
  const sheetRef = useRef<SheetHandle>(null);
  const isPremium = useIsPremium();
  const consent = useAiConsent();
  return (
    <Sheet
      ref={sheetRef}
      title="Catkin Premium"
      onClose={() => closeUpgradeSheet(app)}
      testID="upgrade-sheet"
    >
      {isPremium ? (
        <>
          <Banner
            icon="checkmark-circle"
            tone="veryLow"
            title="Premium is unlocked"
            text={
              consent
                ? 'Thank you for supporting Catkin.'
                : 'Thank you. AI readings stay off until you turn them on.'
            }
          />
          <BenefitList />
          <Button label="Done" onPress={() => sheetRef.current?.close()} testID="upgrade-done" />
        </>
      ) : (
        <UpgradeOffer />
      )}
    </Sheet>
  );
}
