import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/use-layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';

export interface ListRowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress?: () => void;
  /** The trailing control. A row with `onPress` defaults to a chevron. */
  children?: ReactNode;
  testID?: string;
}

export function ListRow({
  title,
  hint,
  icon,
  isDestructive,
  onPress,
  children,
  testID,
}: ListRowProps) {
  const isStacked = useIsStacked();
  const content = (
    <Row gap="md" canWrap={isStacked} style={styles.row} testID={onPress ? undefined : testID}>
      {icon && !isStacked && (
        <IconTile name={icon} size={36} tone={isDestructive ? 'veryHigh' : 'accent'} />
      )}
      <Column isFlexible style={isStacked && Boolean(children) && styles.fullWidth}>
        <AppText variant="bodyStrong" color={isDestructive ? 'veryHigh' : 'text'}>
          {title}
        </AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </Column>
      {children ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={hint ? `${title}, ${hint}` : title}
      onPress={() => onPress()}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACING.md },
  fullWidth: { flexBasis: '100%' },
});
