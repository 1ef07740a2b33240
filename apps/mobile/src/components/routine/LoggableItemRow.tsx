import type { RoutineEntry, RoutineItem } from '@catkin/core/journal';

import { formatTimestamp } from '../../format/dates';
import { formatJournalDate } from '../../format/journal/journal-text';
import { useApp } from '../../hooks/use-app';
import { useFormatPreferences } from '../../hooks/use-settings';
import { createStylesHook } from '../../hooks/use-theme';
import { useTimezone, useToday } from '../../hooks/use-time';
import { RADII, SPACING } from '../../constants/layout';
import { reportWrite } from '../../services/journal/undo-snackbar';
import { logRoutineEntry } from '../../services/routine/routine-entries';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { ItemRow } from './ItemRow';

interface LoggableItemRowProps {
  item: RoutineItem;
  lastEntry: RoutineEntry | null;
  onPress: () => void;
}

export function LoggableItemRow({ item, lastEntry, onPress }: LoggableItemRowProps) {
  const app = useApp();
  const styles = useStyles();
  const today = useToday();
  const timezone = useTimezone();
  const preferences = useFormatPreferences();
  const detail = lastEntry
    ? `Last: ${formatJournalDate(lastEntry.localDate, today)}, ${formatTimestamp(lastEntry.at, timezone, preferences)}`
    : 'Not logged yet';

  function logEntry() {
    app.device.playSuccessHaptic();
    void reportWrite(app, logRoutineEntry(app, item), `${item.name} logged`);
  }

  return (
    <ItemRow
      name={item.name}
      detail={detail}
      accessibilityHint="Logs it with an amount or time"
      onPress={onPress}
    >
      <Touchable aria-label={`Log ${item.name}`} onPress={logEntry} style={styles.button}>
        <Icon name="add" size={18} color="onAccent" />
        <AppText variant="bodyStrong" color="onAccent">
          Log
        </AppText>
      </Touchable>
    </ItemRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.accent,
  },
}));
