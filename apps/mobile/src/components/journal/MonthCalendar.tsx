import { formatLocalDate, type LocalDate } from '@catkin/core/dates';
import { listMonthWeeks, type Feeling } from '@catkin/core/journal';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/controls/IconButton';
import { Row } from '../ui/Row';
import { CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  monthStartDate: LocalDate;
  /** Months from the current one: 0 or negative. */
  monthOffset: number;
  today: LocalDate;
  /** Null while loading. */
  feelingsByDate: Map<LocalDate, Feeling> | null;
  onChangeMonth: (monthOffset: number) => void;
  onSelectDate: (localDate: LocalDate) => void;
}

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

export function MonthCalendar({
  monthStartDate,
  monthOffset,
  today,
  feelingsByDate,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps) {
  return (
    <Card aria-busy={!feelingsByDate} style={styles.card} testID="calendar">
      <Row isSpread canWrap gap="xxs">
        <AppText variant="cardTitle" role="heading" aria-live="polite" style={styles.title}>
          {formatLocalDate(monthStartDate, 'MMMM YYYY')}
        </AppText>
        <Row gap="xxs">
          {monthOffset < 0 && (
            <IconButton
              icon="today-outline"
              label="This month"
              isPlain
              onPress={() => onChangeMonth(0)}
            />
          )}
          <IconButton
            icon="chevron-back"
            label="Previous month"
            isPlain
            onPress={() => onChangeMonth(monthOffset - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next month"
            isPlain
            isDisabled={monthOffset === 0}
            onPress={() => onChangeMonth(monthOffset + 1)}
          />
        </Row>
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="caption" isCentered style={styles.cell}>
            {initial}
          </AppText>
        ))}
      </View>
      <Column>
        {listMonthWeeks(monthStartDate).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((localDate, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {localDate && (
                  <CalendarDay
                    localDate={localDate}
                    today={today}
                    feeling={feelingsByDate?.get(localDate) ?? null}
                    onPress={onSelectDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  title: { flexShrink: 1, paddingLeft: SPACING.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
