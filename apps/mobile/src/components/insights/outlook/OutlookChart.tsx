import type { OutlookDay } from '@catkin/core/insights';
import { MAX_UPI } from '@catkin/core/pollen';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';

import { SPACING } from '../../../constants/layout';
import { TYPOGRAPHY } from '../../../constants/typography';
import { describeOutlook, formatAxisDay } from '../../../format/insights/outlook-text';
import { useColors } from '../../../hooks/use-theme';
import { useToday } from '../../../hooks/use-time';
import type { OutlookProps } from './outlook-props';
import { getLevelY, OutlookColumn } from './OutlookColumn';
import { LimitLine } from './OutlookMarks';

const CHART_HEIGHT = 184;
/** BarChart pads its plot by about this much on each side, so it extends over the card's padding. */
const PLOT_INSET = SPACING.lg;

type ChartRow = { label: string; maxUpi: number; day: OutlookDay };

export function OutlookChart({ days, limitUpi, isStale }: OutlookProps) {
  const { secondaryText } = useColors();
  const today = useToday();
  const [width, setWidth] = useState(0);

  // BarChart skips a null value and exposes no scale. A full-height bar for every day gives
  // renderBar the geometry of missing days and of the limit line too.
  const rows = days.map((day) => ({
    label: formatAxisDay(day.localDate, today),
    maxUpi: MAX_UPI,
    day,
  }));

  function renderBar({ bar }: BarChartRenderBarProps<ChartRow>) {
    const isLast = bar.dataIndex === rows.length - 1;
    return (
      <>
        {bar.raw && (
          <OutlookColumn day={bar.raw.day} box={bar} limitUpi={limitUpi} isStale={isStale} />
        )}
        {isLast && limitUpi !== null && (
          <LimitLine
            startX={PLOT_INSET}
            endX={width - PLOT_INSET}
            y={getLevelY(bar, limitUpi)}
            testID="outlook-limit-line"
          />
        )}
      </>
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      testID="fixed-size-outlook-chart"
    >
      {width > 0 && (
        <BarChart
          data={rows}
          xKey="label"
          yKey="maxUpi"
          yDomain={[0, MAX_UPI]}
          width={width}
          height={CHART_HEIGHT}
          barWidthRatio={0.8}
          labelStrategy="show"
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          formatYLabel={() => ''}
          renderBar={renderBar}
          accessibilityLabel={describeOutlook(days, limitUpi, today)}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            mutedText: secondaryText,
            typography: {
              fontFamily: TYPOGRAPHY.caption.fontFamily,
              axisLabelSize: TYPOGRAPHY.caption.fontSize,
            },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: CHART_HEIGHT, marginHorizontal: -PLOT_INSET, marginBottom: -SPACING.sm },
});
