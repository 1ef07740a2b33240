import { expect, test } from 'vitest';

import { computeSavingPercent, sortPlans, type Plan } from './plans';

const MONTHLY: Plan = {
  id: 'monthly',
  displayPrice: '$3.99',
  price: 3.99,
  period: { unit: 'month', count: 1 },
};
const YEARLY: Plan = { ...MONTHLY, id: 'yearly', price: 24.99, period: { unit: 'year', count: 1 } };

test('sortPlans puts the longest period first', () => {
  expect(sortPlans([MONTHLY, YEARLY])).toEqual([YEARLY, MONTHLY]);
});

test('computeSavingPercent rounds the saving down', () => {
  expect(computeSavingPercent(YEARLY, [MONTHLY, YEARLY])).toBe(47);
});

test('computeSavingPercent is 0 for the most expensive plan', () => {
  expect(computeSavingPercent(MONTHLY, [MONTHLY, YEARLY])).toBe(0);
});
