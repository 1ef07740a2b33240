import { useApp } from '../../hooks/use-app';
import { useFormatPreferences, useLocation, useSetting } from '../../hooks/use-settings';
import { updateSettings } from '../../services/settings/update-settings';
import { ListRow } from '../ui/lists/ListRow';
const TITLE = 'Morning time';

export function MorningTimeRow() {
  const app = useApp();
  const { TimePicker } = app;
  const morningTime = useSetting('morningTime');
  const location = useLocation();
  const { uses24HourClock } = useFormatPreferences();

  return (
    <ListRow
      icon="alarm-outline"
      title={TITLE}
      hint={location ? `In ${location.label}` : undefined}
    >
      <TimePicker
        accessibilityLabel={TITLE}
        value={morningTime}
        uses24HourClock={uses24HourClock}
        onChange={(value) => void updateSettings(app, { morningTime: value })}
      />
    </ListRow>
  );
}
