import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useApp } from '../../hooks/use-app';
import { useIsStacked } from '../../hooks/use-layout';
import { useFormatPreferences, useLocation, useSetting } from '../../hooks/use-settings';
import { updateSettings } from '../../services/settings/update-settings';
import { ListRow } from '../ui/lists/ListRow';
import { Row } from '../ui/Row';

const TITLE = 'Morning time';

export function MorningTimeRow() {
  const app = useApp();
  const { TimePicker } = app;
  const morningTime = useSetting('morningTime');
  const location = useLocation();
  const { uses24HourClock } = useFormatPreferences();
  const isStacked = useIsStacked();

  const picker = (
    <TimePicker
      accessibilityLabel={TITLE}
      value={morningTime}
      uses24HourClock={uses24HourClock}
      onChange={(value) => void updateSettings(app, { morningTime: value })}
    />
  );
  return (
    <>
      <ListRow
        icon="alarm-outline"
        title={TITLE}
        hint={location ? `In ${location.label}` : undefined}
      >
        {!isStacked && picker}
      </ListRow>
      {isStacked && <Row style={styles.stackedPicker}>{picker}</Row>}
    </>
  );
}

const styles = StyleSheet.create({ stackedPicker: { paddingBottom: SPACING.lg } });
