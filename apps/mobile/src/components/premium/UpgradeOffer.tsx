import type { Plan } from '@catkin/core/billing';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatRenewalTerms } from '../../format/premium/plan-text';
import { useBillingActions } from '../../hooks/premium/use-billing-actions';
import { usePlans } from '../../hooks/premium/use-plans';
import { useApp } from '../../hooks/use-app';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { TextButton } from '../ui/controls/TextButton';
import { Row } from '../ui/Row';
import { BenefitList } from './BenefitList';
import { BillingNoticeBanner } from './BillingNoticeBanner';
import { PlanPicker } from './PlanPicker';

export function UpgradeOffer() {
  const { appInfo, billing, device } = useApp();
  const { plans, retry } = usePlans();
  const { activeAction, notice, purchase, restore } = useBillingActions();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const plan = chosenPlan ?? plans?.[0];
  const isBusy = activeAction !== null;
  const openUrl = (url: string) => void device.openUrl(url).catch(() => setFailedUrl(url));

  return (
    <>
      <BenefitList />
      <PlanPicker
        plans={plans}
        selectedPlan={plan}
        isDisabled={isBusy}
        onSelect={setChosenPlan}
        onRetry={retry}
      />
      {notice && <BillingNoticeBanner notice={notice} />}
      <Column gap="sm">
        <Button
          label="Subscribe"
          onPress={() => plan && purchase(plan.id)}
          isBusy={activeAction === 'purchase'}
          isDisabled={!plan || isBusy}
          testID="upgrade-purchase"
        />
        {plan && (
          <AppText variant="caption" isCentered>
            {formatRenewalTerms(plan, billing.storeName)}
          </AppText>
        )}
        <Button
          label="Restore purchases"
          variant="plain"
          onPress={restore}
          isBusy={activeAction === 'restore'}
          isDisabled={isBusy}
          testID="upgrade-restore"
        />
        <Row canWrap style={styles.links}>
          <TextButton label="Terms of use" onPress={() => openUrl(appInfo.termsUrl)} />
          <TextButton label="Privacy policy" onPress={() => openUrl(appInfo.privacyUrl)} />
        </Row>
      </Column>
      {failedUrl && (
        <AppText variant="secondary" role="alert" selectable isCentered>
          {`Couldn't open a browser. The page is at ${failedUrl}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', gap: SPACING.xxl, marginTop: SPACING.xs },
});
