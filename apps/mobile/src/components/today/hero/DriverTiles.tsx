import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { findDrivers, type Driver } from '@catkin/core/grade';
import { View } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import { getAqiTone, getUpiTone } from '../../../constants/tones';
import type { FormatPreferences } from '../../../format/format-preferences';
import { ALLERGEN_LABELS, getShortAqiLabel, getUpiLabel } from '../../../format/labels';
import {
  formatWeatherValue,
  getWeatherWord,
  WEATHER_FACTOR_LABELS,
} from '../../../format/weather-text';
import { useFormatPreferences } from '../../../hooks/use-settings';
import { createStylesHook } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';

interface TileContent {
  label: string;
  value: string;
  word: string;
  tone: Tone;
}

function describeDriver(driver: Driver, preferences: FormatPreferences): TileContent {
  switch (driver.kind) {
    case 'pollen': {
      const { allergen, upi } = driver.level;
      const label = upi === 0 ? 'Pollen' : ALLERGEN_LABELS[allergen];
      return { label, value: `${upi}`, word: getUpiLabel(upi), tone: getUpiTone(upi) };
    }
    case 'air':
      return {
        label: 'AQI',
        value: `${driver.aqi}`,
        word: getShortAqiLabel(driver.aqi),
        tone: getAqiTone(driver.aqi),
      };
    default: {
      const isPenalized = driver.tenthsLost > 0;
      return {
        label: WEATHER_FACTOR_LABELS[driver.kind],
        value: formatWeatherValue(driver.kind, driver.value, preferences),
        word: getWeatherWord(driver.kind, driver.value, isPenalized),
        tone: isPenalized ? 'moderate' : 'veryLow',
      };
    }
  }
}

export function DriverTiles({
  snapshot,
  isCompact,
}: {
  snapshot: ConditionsSnapshot;
  isCompact: boolean;
}) {
  const styles = useStyles();
  const preferences = useFormatPreferences();
  return (
    <View style={styles.tiles}>
      {findDrivers(snapshot.topAllergen, snapshot.aqi.overall, snapshot.weather).map((driver) => {
        const { label, value, word, tone } = describeDriver(driver, preferences);
        const [amount, unit] = value.split(' ');
        return (
          <View
            key={driver.kind}
            accessible
            style={[styles.tile, isCompact && styles.compactTile]}
            testID={`driver-${driver.kind}`}
          >
            <AppText variant="caption">{label}</AppText>
            <AppText variant="value">
              {amount}
              {unit ? <AppText variant="captionStrong"> {unit}</AppText> : null}
            </AppText>
            <AppText variant="captionStrong" color={snapshot.stale ? 'none' : tone}>
              {word}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    gap: SPACING.xxs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  compactTile: { flexBasis: 'auto', maxWidth: '100%', paddingHorizontal: SPACING.sm },
}));
