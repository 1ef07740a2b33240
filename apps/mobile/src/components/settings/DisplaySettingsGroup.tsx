import { formatTime } from '../../format/dates';
import { useFormatPreferences } from '../../hooks/use-settings';
import { ListGroup } from '../ui/lists/ListGroup';
import { ChoiceRow } from './ChoiceRow';

const SYSTEM_OPTION = { value: 'system', label: 'Auto' } as const;
const EXAMPLE_TIME = '18:30';

export function DisplaySettingsGroup() {
  const preferences = useFormatPreferences();
  return (
    <ListGroup title="Display" footer="Auto follows your phone's settings.">
      <ChoiceRow
        settingKey="appearance"
        icon="contrast-outline"
        title="Appearance"
        options={[
          SYSTEM_OPTION,
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
        testID="settings-appearance"
      />
      <ChoiceRow
        settingKey="units"
        icon="speedometer-outline"
        title="Units"
        hint={`Wind in ${preferences.usesUsUnits ? 'mph' : 'km/h'}`}
        options={[
          SYSTEM_OPTION,
          { value: 'us', label: 'US' },
          { value: 'metric', label: 'Metric' },
        ]}
        testID="settings-units"
      />
      <ChoiceRow
        settingKey="timeFormat"
        icon="time-outline"
        title="Time format"
        hint={`Like ${formatTime(EXAMPLE_TIME, preferences)}`}
        options={[
          SYSTEM_OPTION,
          { value: '12h', label: '12-hour' },
          { value: '24h', label: '24-hour' },
        ]}
        testID="settings-time-format"
      />
    </ListGroup>
  );
}
