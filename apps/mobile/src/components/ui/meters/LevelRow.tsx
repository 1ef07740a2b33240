import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { getUpiTone } from '../../../constants/tones';
import { formatUpi } from '../../../format/labels';
import { useIsStacked } from '../../../hooks/use-layout';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { LevelBar } from './LevelBar';

interface LevelRowProps {
  label: string;
  upi: number | null;
  /** A remark below the row, such as "In season". */
  note?: string;
  isStale?: boolean;
  testID?: string;
}

/** A pollen level as name, bar, number and word. */
export function LevelRow({ label, upi, note, isStale, testID }: LevelRowProps) {
  const isStacked = useIsStacked();
  const tone = isStale ? 'none' : getUpiTone(upi);
  return (
    <View accessible style={styles.container} testID={testID}>
      <Row isSpread canWrap={isStacked}>
        <AppText variant="bodyStrong" style={!isStacked && styles.label}>
          {label}
        </AppText>
        {!isStacked && <LevelBar upi={upi} tone={tone} style={styles.bar} />}
        <AppText variant="secondaryStrong" color={tone} style={!isStacked && styles.value}>
          {formatUpi(upi)}
        </AppText>
      </Row>
      {isStacked && <LevelBar upi={upi} tone={tone} />}
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xxs },
  label: { width: '30%', minWidth: 92 },
  bar: { flex: 1 },
  value: { minWidth: 78, textAlign: 'right' },
});
