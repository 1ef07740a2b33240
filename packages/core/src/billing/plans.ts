/** The subscription products, under the same IDs in both stores. */
export const PREMIUM_PRODUCT_IDS = ['catkin.premium.yearly', 'catkin.premium.monthly'];

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  id: string;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  /** The same price as a number, in the store's currency. */
  price: number;
  period: BillingPeriod;
}

const UNITS_PER_YEAR: Record<BillingPeriod['unit'], number> = {
  day: 365,
  week: 52,
  month: 12,
  year: 1,
};

function countPeriodsPerYear({ period }: Plan): number {
  return UNITS_PER_YEAR[period.unit] / period.count;
}

function computeYearlyCost(plan: Plan): number {
  return plan.price * countPeriodsPerYear(plan);
}

/** Longest period first. */
export function sortPlans(plans: Plan[]): Plan[] {
  return [...plans].sort((a, b) => countPeriodsPerYear(a) - countPeriodsPerYear(b));
}

/** The saving over a year against the most expensive of `plans`, rounded down. */
export function computeSavingPercent(plan: Plan, plans: Plan[]): number {
  const highestCost = Math.max(...plans.map(computeYearlyCost));
  return highestCost > 0 ? Math.floor(100 * (1 - computeYearlyCost(plan) / highestCost)) : 0;
}
