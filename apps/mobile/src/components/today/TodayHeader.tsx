import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatAge, formatLongDate } from '../../format/dates';
import { useLocation } from '../../hooks/use-settings';
import { useNowMs, useToday } from '../../hooks/use-time';
import { ShareButton } from '../share/ShareButton';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export function TodayHeader({ snapshot }: { snapshot: ConditionsSnapshot | null }) {
  const label = useLocation()?.label ?? 'Today';
  const today = useToday();
  const nowMs = useNowMs();
  return (
    <Row>
      <Column isFlexible>
        <Touchable
          aria-label={`${label}, change place`}
          onPress={() => router.push('/location')}
          style={styles.place}
          testID="place-switcher"
        >
          <AppText variant="title" style={styles.placeName}>
            {label}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <AppText variant="secondary">
          <AppText variant="secondary" testID="today-date">
            {formatLongDate(today)}
          </AppText>
          {snapshot && ' · '}
          {snapshot && (
            <AppText variant="secondary" testID="snapshot-age">
              Updated {formatAge(snapshot.fetchedAt, nowMs)}
            </AppText>
          )}
        </AppText>
      </Column>
      {snapshot && <ShareButton snapshot={snapshot} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    marginVertical: -SPACING.xs,
  },
  placeName: { flexShrink: 1 },
});
