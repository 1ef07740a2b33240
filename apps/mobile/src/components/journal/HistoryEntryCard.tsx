import type { LocalDate } from '@catkin/core/dates';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { FEELING_TONES, getGradeTone } from '../../constants/tones';
import type { HistoryEntry } from '../../db/journal/history';
import {
  formatDaySummary,
  formatJournalDate,
  SOURCE_LABELS,
} from '../../format/journal/journal-text';
import { FEELING_LABELS, SYMPTOM_LABELS } from '../../format/labels';
import { useIsStacked } from '../../hooks/use-layout';
import { useLocation } from '../../hooks/use-settings';
import { useColors } from '../../hooks/use-theme';
import { FeelingIcon } from '../check-in/FeelingIcon';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Touchable } from '../ui/controls/Touchable';
import { Row } from '../ui/Row';

interface HistoryEntryCardProps {
  entry: HistoryEntry;
  today: LocalDate;
  onPress: (localDate: LocalDate) => void;
}

export function HistoryEntryCard({ entry, today, onPress }: HistoryEntryCardProps) {
  const { localDate, feeling, note, symptoms, source } = entry.checkIn;
  const isStacked = useIsStacked();
  const backgroundColor = useColors().tones[FEELING_TONES[feeling]].tint;
  const title = `${FEELING_LABELS[feeling]} · ${formatJournalDate(localDate, today)}`;
  const summary = formatDaySummary(entry.snapshot, entry.doseCount, useLocation()?.label);
  const grade = entry.snapshot?.grade;
  const symptomLabels = symptoms.map((symptom) => SYMPTOM_LABELS[symptom]);
  const sourceLabel = source === 'app' ? null : SOURCE_LABELS[source];
  // WCAG 2.5.3: the label contains the visible text in tree order, so the grade is the first child.
  const spokenParts = [
    grade && `Grade ${grade}`,
    title,
    summary,
    note,
    ...symptomLabels,
    sourceLabel,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join('. ')}
      accessibilityHint="Edits this check-in"
      onPress={() => onPress(localDate)}
      testID={`history-entry-${localDate}`}
    >
      <Card>
        <Row gap="md" style={styles.header}>
          {grade && (
            <AppText variant="heading" color={getGradeTone(grade)}>
              {grade}
            </AppText>
          )}
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary">{summary}</AppText>
          </Column>
          {!isStacked && (
            <View style={[styles.face, { backgroundColor }]}>
              <FeelingIcon feeling={feeling} size={26} />
            </View>
          )}
        </Row>
        {note ? <AppText>{note}</AppText> : null}
        {(symptomLabels.length > 0 || sourceLabel !== null) && (
          <Row gap="xs" canWrap>
            {symptomLabels.map((label) => (
              <Badge key={label} label={label} tone="none" />
            ))}
            {sourceLabel && (
              <Badge label={sourceLabel} icon={source === 'voice' ? 'mic' : 'grid'} />
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row-reverse' },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
});
