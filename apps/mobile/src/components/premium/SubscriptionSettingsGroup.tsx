import type { Entitlement } from '@catkin/core/billing';
import { formatLocalDate, getLocalDate } from '@catkin/core/dates';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useBillingActions } from '../../hooks/premium/use-billing-actions';
import { useApp } from '../../hooks/use-app';
import { useColors } from '../../hooks/use-theme';
import { useTimezone } from '../../hooks/use-time';
import { refreshEntitlement } from '../../services/billing/entitlement';
import { openUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { reportFailure } from '../../services/snackbar';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Column';
import { Banner } from '../ui/feedback/Banner';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { BillingNoticeBanner } from './BillingNoticeBanner';

/** Undefined when the store reports no end of the period, or one in the past (a grace period). */
function formatPaidPeriod({ expiresAt, checkedAt }: Entitlement, timezone: string) {
  if (expiresAt === null || Date.parse(expiresAt) <= Date.parse(checkedAt)) return undefined;
  const endDate = getLocalDate(Date.parse(expiresAt), timezone);
  return `Paid through ${formatLocalDate(endDate, 'MMMM D, YYYY')}`;
}

export function SubscriptionSettingsGroup() {
  const app = useApp();
  const colors = useColors();
  const timezone = useTimezone();
  const { entitlement, hasCheckFailed } = useStore(app.stores.premium);
  const { activeAction, notice, restore } = useBillingActions();
  const { storeName, managementUrl } = app.billing;

  function openManagementPage() {
    void reportFailure(app, app.device.openUrl(managementUrl), `Couldn't open ${storeName}.`);
  }

  return (
    <Column gap="sm">
      {entitlement?.premium ? (
        <ListGroup title="Subscription">
          <ListRow
            icon="ribbon-outline"
            title="Catkin Premium"
            hint={formatPaidPeriod(entitlement, timezone)}
            testID="subscription-status"
          >
            <Badge label="Active" tone="veryLow" />
          </ListRow>
          <ListRow
            icon="card-outline"
            title="Manage subscription"
            hint={`Change or cancel in ${storeName}`}
            onPress={openManagementPage}
            testID="subscription-manage"
          />
        </ListGroup>
      ) : (
        <ListGroup title="Subscription">
          <ListRow
            icon="ribbon-outline"
            title="Get Catkin Premium"
            hint="Your pollen limit, AI readings and more"
            onPress={() => openUpgradeSheet(app)}
            testID="subscription-upgrade"
          />
          <ListRow
            icon="refresh-outline"
            title="Restore purchases"
            onPress={activeAction ? undefined : restore}
            testID="subscription-restore"
          >
            {activeAction && <ActivityIndicator aria-label="Restoring" color={colors.accent} />}
          </ListRow>
        </ListGroup>
      )}
      {notice && !entitlement?.premium && <BillingNoticeBanner notice={notice} />}
      {hasCheckFailed && (
        <Banner
          icon="cloud-offline-outline"
          text={`Couldn't check your subscription with ${storeName}. Nothing has changed.`}
          action={{ label: 'Retry', onPress: () => void refreshEntitlement(app) }}
          testID="subscription-check-failure"
        />
      )}
    </Column>
  );
}
