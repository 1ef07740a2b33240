import type { Plan } from '@catkin/core/billing';

import { RADII, SPACING } from '../../constants/layout';
import { formatPlanName, formatPlanPrice } from '../../format/premium/plan-text';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Column';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export const PLAN_OPTION_HEIGHT = 64;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps) {
  const styles = useStyles();
  const name = formatPlanName(plan);
  const price = formatPlanPrice(plan);
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  return (
    <Touchable
      role="radio"
      aria-label={[name, price, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
      testID={`plan-${plan.period.unit}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
      <Row isSpread canWrap style={styles.details}>
        <Column style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText>{price}</AppText>
        </Column>
        {saving && <Badge label={saving} tone="veryLow" />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  details: { flex: 1 },
  text: { flexShrink: 1 },
}));
