import { expect, test } from 'vitest';

import {
  getAppStoreEntitlement,
  getAppStorePurchaseResult,
  listAppStorePlans,
  type AppStoreTransaction,
} from './app-store';
import { NO_ENTITLEMENT } from './entitlement';

const EXPIRES_AT = '2028-04-13T15:00:00.000Z';
const TRANSACTION: AppStoreTransaction = {
  productId: 'catkin.premium.yearly',
  isVerified: true,
  isRevoked: false,
  expiresAtMs: Date.parse(EXPIRES_AT),
};

test('listAppStorePlans leaves out a product without a subscription period', () => {
  const product = { id: 'catkin.premium.yearly', displayPrice: '24,99 €', price: 24.99 };

  expect(listAppStorePlans([product, { ...product, periodUnit: 'year', periodCount: 1 }])).toEqual([
    { ...product, period: { unit: 'year', count: 1 } },
  ]);
});

test('getAppStoreEntitlement reports the latest expiry', () => {
  expect(getAppStoreEntitlement([{ ...TRANSACTION, expiresAtMs: 0 }, TRANSACTION])).toEqual({
    premium: true,
    expiresAt: EXPIRES_AT,
  });
});

test('getAppStoreEntitlement grants premium in a grace period, when the expiry is past', () => {
  expect(getAppStoreEntitlement([{ ...TRANSACTION, expiresAtMs: 0 }]).premium).toBe(true);
});

test.each([{ isVerified: false }, { isRevoked: true }, { productId: 'other' }])(
  'getAppStoreEntitlement grants nothing for a transaction with %o',
  (override) => {
    expect(getAppStoreEntitlement([{ ...TRANSACTION, ...override }])).toEqual(NO_ENTITLEMENT);
  },
);

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
] as const)('getAppStorePurchaseResult maps %s to %s', (status, expected) => {
  expect(getAppStorePurchaseResult({ status })).toEqual({ status: expected });
});

test('getAppStorePurchaseResult grants premium for a verified transaction', () => {
  expect(getAppStorePurchaseResult({ status: 'success', transaction: TRANSACTION })).toEqual({
    status: 'purchased',
    entitlement: { premium: true, expiresAt: EXPIRES_AT },
  });
});

test('getAppStorePurchaseResult throws for an unverified transaction', () => {
  const transaction = { ...TRANSACTION, isVerified: false };

  expect(() => getAppStorePurchaseResult({ status: 'success', transaction })).toThrow('unverified');
});
