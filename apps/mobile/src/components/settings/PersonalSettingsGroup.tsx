import { router } from 'expo-router';

import { formatHour } from '../../format/dates';
import { formatAllergens } from '../../format/snapshot-text';
import { capitalize } from '../../format/text';
import { useMissingPermission } from '../../hooks/alerts/use-missing-permission';
import { useFormatPreferences, useLocation, useSetting } from '../../hooks/use-settings';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';

function useLocationHint(): string {
  const location = useLocation();
  const isGpsMode = useSetting('locationMode') === 'gps';
  if (!location) return 'Not set';
  if (isGpsMode) return `Current location, near ${location.label}`;
  return location.stateCode ? `${location.label}, ${location.stateCode}` : location.label;
}

function useAlertsHint(): string {
  const enabledCount = Object.values(useSetting('alerts')).filter(Boolean).length;
  const morningTime = formatHour(useSetting('morningTime'), useFormatPreferences());
  const isLiveStatusEnabled = useSetting('liveStatus');
  if (useMissingPermission()) return 'Waiting for your permission';
  if (enabledCount === 0) return isLiveStatusEnabled ? 'Live status only' : 'All off';
  return `${enabledCount} on, from ${morningTime}`;
}

export function PersonalSettingsGroup() {
  const allergens = useSetting('allergens');
  const locationHint = useLocationHint();
  const alertsHint = useAlertsHint();
  return (
    <ListGroup title="Your day">
      <ListRow
        icon="flower-outline"
        title="Allergens"
        hint={capitalize(formatAllergens(allergens))}
        onPress={() => router.navigate('/allergens')}
        testID="settings-allergens"
      />
      <ListRow
        icon="location-outline"
        title="Location"
        hint={locationHint}
        onPress={() => router.navigate('/location')}
        testID="settings-location"
      />
      <ListRow
        icon="notifications-outline"
        title="Alerts"
        hint={alertsHint}
        onPress={() => router.navigate('/alerts')}
        testID="settings-alerts"
      />
    </ListGroup>
  );
}
