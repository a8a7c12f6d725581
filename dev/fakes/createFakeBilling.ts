import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, StorePurchase } from '../../src/platform/Billing';

import { createEmitter } from './createEmitter';
import type { FakeConnectivity } from './createFakeConnectivity';

export const PAYMENT_OUTCOMES = ['purchased', 'pending', 'refused'] as const;

interface BillingState {
  /** The purchases of the Google account, which outlive the app's data. */
  purchases: StorePurchase[];
  /** How the next payment sheet ends. */
  paymentOutcome: (typeof PAYMENT_OUTCOMES)[number];
}

export interface FakeBilling extends Billing {
  store: StoreApi<BillingState>;
  completePendingPayments: () => void;
  /** As on Google Play, the app gets no event. */
  refundPurchases: () => void;
}

/** The store is unreachable while the phone is offline. */
export function createFakeBilling(connectivity: FakeConnectivity): FakeBilling {
  const store = createStore<BillingState>(() => ({ purchases: [], paymentOutcome: 'purchased' }));
  const updates = createEmitter<[purchase: StorePurchase]>();

  function updatePurchases(getNextPurchase: (purchase: StorePurchase) => StorePurchase): void {
    store.setState(({ purchases }) => ({ purchases: purchases.map(getNextPurchase) }));
  }

  return {
    store,
    getPrice: async () => ((await connectivity.isOnline()) ? '€4.99' : null),
    listPurchases: async () => ((await connectivity.isOnline()) ? store.getState().purchases : null),
    async requestPurchase(productId) {
      const { purchases, paymentOutcome } = store.getState();
      if (paymentOutcome === 'refused' || !(await connectivity.isOnline())) {
        return 'refused';
      }
      if (purchases.some((purchase) => purchase.productId === productId)) {
        return 'alreadyOwned';
      }
      const purchaseToken = `token-${Date.now()}`;
      const purchase = { productId, purchaseToken, state: paymentOutcome, isAcknowledged: false };
      store.setState({ purchases: [...purchases, purchase] });
      updates.emitEvent(purchase);
      return purchase;
    },
    async acknowledgePurchase(purchaseToken) {
      updatePurchases((purchase) =>
        purchase.purchaseToken === purchaseToken ? { ...purchase, isAcknowledged: true } : purchase,
      );
    },
    async addPurchaseListener(listener) {
      updates.addListener(listener);
    },
    completePendingPayments() {
      updatePurchases((purchase) => ({ ...purchase, state: 'purchased' }));
      store.getState().purchases.forEach((purchase) => updates.emitEvent(purchase));
    },
    refundPurchases: () => store.setState({ purchases: [] }),
  };
}
