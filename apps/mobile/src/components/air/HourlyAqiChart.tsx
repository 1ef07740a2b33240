import type { HourlyAqi } from '@catkin/core/forecast';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { applyOpacity } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { getAqiTone } from '../../constants/tones';
import { TYPOGRAPHY } from '../../constants/typography';
import { formatHour } from '../../format/dates';
import { useFormatPreferences } from '../../hooks/use-settings';
import { useColors } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
/** The axis reaches at least this AQI, so that a clean day has short bars. */
const MIN_AXIS_AQI = 75;
const OTHER_HOUR_OPACITY = 0.45;
const TICK_INDEXES = [0, 6, 12, 18];
const NOW_LABEL_WIDTH = 36;

interface HourlyAqiChartProps {
  /** The spoken summary. */
  label: string;
  hours: HourlyAqi[];
  highestAqi: number;
  isStale: boolean;
}

/** A label above the plot, with a line down to the bar that is centered at `left`. */
function NowMarker({ left, barHeight }: { left: DimensionValue; barHeight: number }) {
  const backgroundColor = useColors().text;
  return (
    <View style={[styles.now, { left, bottom: barHeight + SPACING.xxs }]}>
      <AppText variant="captionStrong" allowFontScaling={false}>
        Now
      </AppText>
      <View style={[styles.nowLine, { backgroundColor }]} />
    </View>
  );
}

export function HourlyAqiChart({ label, hours, highestAqi, isStale }: HourlyAqiChartProps) {
  const { tones } = useColors();
  const preferences = useFormatPreferences();
  const getBarHeight = (aqi: number | null) =>
    Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * (aqi ?? 0)) / Math.max(MIN_AXIS_AQI, highestAqi));
  const getOffset = (index: number) => `${(100 * index) / hours.length}%` as const;
  const currentHour = hours.find(({ isCurrent }) => isCurrent);

  return (
    <View accessible role="img" aria-label={label} testID="fixed-size-hourly-aqi">
      <View style={styles.plot}>
        {hours.map(({ time, aqi, isCurrent }) => {
          const { fill } = tones[isStale ? 'none' : getAqiTone(aqi)];
          const backgroundColor = isCurrent ? fill : applyOpacity(fill, OTHER_HOUR_OPACITY);
          const height = getBarHeight(aqi);
          return <View key={time} style={[styles.bar, { height, backgroundColor }]} />;
        })}
        {currentHour && (
          <NowMarker
            left={getOffset(hours.indexOf(currentHour) + 0.5)}
            barHeight={getBarHeight(currentHour.aqi)}
          />
        )}
      </View>
      <View style={styles.axis}>
        {hours.map(
          ({ time, localTime }, index) =>
            TICK_INDEXES.includes(index) && (
              <AppText
                key={time}
                variant="caption"
                allowFontScaling={false}
                style={[styles.tick, { left: getOffset(index) }]}
              >
                {formatHour(localTime, preferences)}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: TYPOGRAPHY.captionStrong.lineHeight + SPACING.sm,
  },
  bar: { flex: 1, marginHorizontal: 1.5, borderRadius: RADII.badge / 2 },
  now: {
    position: 'absolute',
    width: NOW_LABEL_WIDTH,
    marginLeft: -NOW_LABEL_WIDTH / 2,
    top: 0,
    alignItems: 'center',
  },
  nowLine: { flex: 1, width: 1 },
  axis: { height: TYPOGRAPHY.caption.lineHeight, marginTop: SPACING.sm },
  tick: { position: 'absolute' },
});
