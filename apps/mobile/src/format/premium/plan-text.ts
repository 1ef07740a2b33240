import type { BillingPeriod, Plan } from '@catkin/core/billing';

import { formatCount } from '../text';

const PERIOD_NAMES: Record<BillingPeriod['unit'], string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

/** "Yearly", "3 months". */
export function formatPlanName({ period: { unit, count } }: Plan): string {
  return count === 1 ? PERIOD_NAMES[unit] : formatCount(count, unit);
}

/** "$24.99 a year", "$9.99 every 3 months". */
export function formatPlanPrice({ displayPrice, period: { unit, count } }: Plan): string {
  return `${displayPrice} ${count === 1 ? `a ${unit}` : `every ${formatCount(count, unit)}`}`;
}

export function formatRenewalTerms(plan: Plan, storeName: string): string {
  return `Renews automatically at ${formatPlanPrice(plan)} until you cancel. To avoid the next charge, cancel in ${storeName} at least 24 hours before it is due.`;
}
