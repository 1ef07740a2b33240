import type { ConditionsSnapshot } from '@catkin/core/conditions';
import {
  findBestOutdoorWindow,
  getWindowsVerdict,
  type WindowsVerdict,
} from '@catkin/core/outdoors';
import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatHourRange } from '../../format/dates';
import { NO_VALUE } from '../../format/labels';
import {
  describeOutdoorWindow,
  describeWindowsVerdict,
  WINDOWS_ANSWER_LABELS,
} from '../../format/outdoor-text';
import { useIsCompact, useIsStacked } from '../../hooks/use-layout';
import { useFormatPreferences } from '../../hooks/use-settings';
import { AppText, type TextColor } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/controls/Touchable';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

const ANSWER_COLORS: Record<WindowsVerdict['answer'], TextColor> = {
  yes: 'veryLow',
  no: 'high',
  unknown: 'none',
};

export function OutdoorCards({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const preferences = useFormatPreferences();
  const isStacked = useIsStacked();
  const verdict = getWindowsVerdict(snapshot);
  const window = findBestOutdoorWindow(snapshot);
  return (
    <View style={[styles.cards, !isStacked && styles.sideBySide]}>
      <AnswerCard
        icon="home-outline"
        question="Open windows?"
        answer={WINDOWS_ANSWER_LABELS[verdict.answer]}
        color={ANSWER_COLORS[verdict.answer]}
        reason={describeWindowsVerdict(verdict, snapshot)}
        href="/air"
        testID="windows-verdict"
      />
      <AnswerCard
        icon="walk-outline"
        question="Best time out"
        answer={window ? formatHourRange(window.startTime, window.endTime, preferences) : NO_VALUE}
        color={window ? 'text' : 'none'}
        reason={describeOutdoorWindow(window, snapshot)}
        href="/forecast"
        testID="best-time"
      />
    </View>
  );
}

interface AnswerCardProps {
  icon: IconName;
  question: string;
  answer: string;
  color: TextColor;
  reason: string;
  href: Href;
  testID: string;
}

function AnswerCard({ icon, question, answer, color, reason, href, testID }: AnswerCardProps) {
  const isStacked = useIsStacked();
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={`${question} ${answer}. ${reason}`}
      onPress={() => router.navigate(href)}
      style={!isStacked && styles.half}
      testID={testID}
    >
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <Row gap="xs">
          <Icon name={icon} size={isCompact ? 13 : 16} color="accent" />
          <AppText variant={isCompact ? 'caption' : 'secondary'} style={styles.question}>
            {question}
          </AppText>
        </Row>
        <AppText variant={isCompact ? 'cardTitle' : 'heading'} color={color}>
          {answer}
        </AppText>
        <AppText variant="secondary">{reason}</AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.xs },
  compactCard: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  question: { flexShrink: 1 },
});
