import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { getPollenType, type AllergenLevel } from '@catkin/core/pollen';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { getAqiTone, getSnapshotTone, getUpiTone } from '../../constants/tones';
import { formatLongDate } from '../../format/dates';
import {
  AIR_AND_WEATHER_CREDIT,
  ALLERGEN_LABELS,
  getShortAqiLabel,
  getUpiLabel,
  NO_VALUE,
  POLLEN_CREDIT,
} from '../../format/labels';
import { formatHeadline } from '../../format/snapshot-text';
import { createStylesHook, useColors } from '../../hooks/use-theme';
import type { ViewRef } from '../../platform/image-capture';
import { GradeRings } from '../today/hero/GradeRings';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';

/** In points. The image has the same proportions. */
export const CARD_SIZE = { width: 360, height: 450 };
const RINGS_SIZE = 176;
const MARK_SIZE = 44;

/** The image must not depend on the user's text size. */
function CardText(props: ComponentProps<typeof AppText>) {
  return <AppText allowFontScaling={false} numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

interface CardTileProps {
  title: string;
  value: number | null;
  level: string;
  tone: Tone;
}

function CardTile({ title, value, level, tone }: CardTileProps) {
  return (
    <Column isFlexible style={useStyles().tile}>
      <CardText variant="caption">{title}</CardText>
      <CardText variant="value">{value ?? NO_VALUE}</CardText>
      <CardText variant="secondaryStrong" color={tone}>
        {level}
      </CardText>
    </Column>
  );
}

function getPollenTitle(level: AllergenLevel | null): string {
  if (!level || level.upi === 0) return 'Pollen';
  const { allergen, usesTypeValue } = level;
  return ALLERGEN_LABELS[usesTypeValue ? getPollenType(allergen) : allergen];
}

export function ShareCard({ snapshot, ref }: { snapshot: ConditionsSnapshot; ref: ViewRef }) {
  const styles = useStyles();
  const tone = getSnapshotTone(snapshot);
  const backgroundColor = useColors().tones[tone].tint;
  const { location, localDate, topAllergen, estimated, stale } = snapshot;
  const upi = topAllergen?.upi ?? null;
  const aqi = snapshot.aqi.overall;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { backgroundColor }]}
      testID="fixed-size-share-card"
    >
      <Row>
        <Column isFlexible>
          <CardText variant="value">{location.label}</CardText>
          <CardText variant="secondary" color="text">
            {formatLongDate(localDate)}
          </CardText>
        </Column>
        <View style={styles.centered}>
          <BrandMark size={MARK_SIZE} />
          <CardText variant="captionStrong">Catkin</CardText>
        </View>
      </Row>
      <Column gap="sm" style={styles.centered}>
        <GradeRings snapshot={snapshot} size={RINGS_SIZE} isAnimated={false} />
        <CardText variant="heading">{formatHeadline(snapshot)}</CardText>
      </Column>
      <Row>
        <CardTile
          title={getPollenTitle(topAllergen)}
          value={upi}
          level={estimated ? `${getUpiLabel(upi)} (estimate)` : getUpiLabel(upi)}
          tone={stale ? 'none' : getUpiTone(upi)}
        />
        <CardTile
          title="AQI"
          value={aqi}
          level={aqi === null ? 'No data' : getShortAqiLabel(aqi)}
          tone={stale ? 'none' : getAqiTone(aqi)}
        />
      </Row>
      <CardText variant="caption" color={tone} numberOfLines={2} isCentered>
        {`${POLLEN_CREDIT}. ${AIR_AND_WEATHER_CREDIT}`}
      </CardText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...CARD_SIZE,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  centered: { alignItems: 'center' },
  tile: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
}));
