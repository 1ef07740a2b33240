import { computeSavingPercent, type Plan } from '@catkin/core/billing';

import { Column } from '../ui/Column';
import { Banner } from '../ui/feedback/Banner';
import { Skeleton } from '../ui/feedback/Skeleton';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanPickerProps {
  /** Null while loading; empty when the store gave none. */
  plans: Plan[] | null;
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
  onRetry: () => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
  onRetry,
}: PlanPickerProps) {
  if (!plans) {
    return (
      <Column gap="sm" accessible role="progressbar" aria-label="Loading plans">
        <Skeleton height={PLAN_OPTION_HEIGHT} radius="control" />
        <Skeleton height={PLAN_OPTION_HEIGHT} radius="control" />
      </Column>
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        icon="cloud-offline-outline"
        text="Couldn't get the plans from the store. Check your connection."
        action={{ label: 'Retry', onPress: onRetry }}
        testID="plans-failure"
      />
    );
  }
  return (
    <Column gap="sm" role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={computeSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan)}
        />
      ))}
    </Column>
  );
}
