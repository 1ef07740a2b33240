import type { AppStoreModule } from '../../../../modules/store-billing';
import { createAppStoreBilling } from './app-store-billing';

function createStore(isSyncCompleted: boolean) {
  return {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getCurrentEntitlements: async () => [
      { productId: 'catkin.premium.yearly', isVerified: true, isRevoked: false },
    ],
    syncTransactions: jest.fn(async () => isSyncCompleted),
    addListener: jest.fn(),
  } satisfies AppStoreModule;
}

test('getEntitlement never shows the sign-in', async () => {
  const store = createStore(true);

  await createAppStoreBilling(store).getEntitlement();

  expect(store.syncTransactions).not.toHaveBeenCalled();
});

test('restore reports the entitlement after a sync', async () => {
  expect(await createAppStoreBilling(createStore(true)).restore()).toEqual({
    premium: true,
    expiresAt: null,
  });
});

test('restore resolves to null when the sign-in is cancelled', async () => {
  expect(await createAppStoreBilling(createStore(false)).restore()).toBeNull();
});
