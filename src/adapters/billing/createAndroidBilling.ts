import type { Billing } from '../../platform/Billing';

async function loadBilling(): Promise<Billing> {
  const { playBilling } = await import('./playBilling');
  return playBilling;
}

/** Defers evaluating expo-iap to the first call, so that it does not delay the first frame. */
export function createAndroidBilling(): Billing {
  return {
    getPrice: async (productId) => (await loadBilling()).getPrice(productId),
    listPurchases: async () => (await loadBilling()).listPurchases(),
    requestPurchase: async (productId) => (await loadBilling()).requestPurchase(productId),
    acknowledgePurchase: async (purchaseToken) => (await loadBilling()).acknowledgePurchase(purchaseToken),
    addPurchaseListener: async (listener) => (await loadBilling()).addPurchaseListener(listener),
  };
}
