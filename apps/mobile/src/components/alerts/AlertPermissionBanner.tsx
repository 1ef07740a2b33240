import { useMissingPermission } from '../../hooks/alerts/use-missing-permission';
import { useApp } from '../../hooks/use-app';
import { requestAlertPermission } from '../../services/alerts/alert-permission';
import { Banner } from '../ui/feedback/Banner';

export function AlertPermissionBanner() {
  const app = useApp();
  const permission = useMissingPermission();
  if (!permission) return null;

  const action =
    permission === 'denied'
      ? { label: 'Open settings', onPress: () => void app.device.openSystemSettings() }
      : { label: 'Allow', onPress: () => void requestAlertPermission(app) };
  return (
    <Banner
      icon="notifications-off-outline"
      tone="moderate"
      title="Notifications are off"
      text="Your alerts can't reach you."
      action={action}
      testID="alert-permission-banner"
    />
  );
}
