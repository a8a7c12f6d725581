import {
  acknowledgePurchaseAndroid,
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

import type { Billing, StorePurchase } from '../../platform/Billing';
import { getErrorCode } from '../getErrorCode';

/** The state `unknown` becomes `pending`, which grants nothing. */
function convertPurchase(purchase: Purchase): StorePurchase {
  return {
    productId: purchase.productId,
    // Optional in the cross-platform type. Google Play always sets it.
    purchaseToken: purchase.purchaseToken ?? purchase.id,
    state: purchase.purchaseState === 'purchased' ? 'purchased' : 'pending',
    isAcknowledged: 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true,
  };
}

/** expo-iap gives each of Google Play's failures a code. Rethrows any other error. */
function getStoreErrorCode(error: unknown): string {
  const errorCode = getErrorCode(error);
  if (errorCode === null) {
    throw error;
  }
  return errorCode;
}

/** Connects before every request, because the connection ends whenever the Play Store is updated or stopped. */
async function runStoreRequest<Result>(
  sendRequest: () => Promise<Result>,
  getFailureResult: (errorCode: string) => Result,
): Promise<Result> {
  try {
    await initConnection();
    return await sendRequest();
  } catch (error) {
    return getFailureResult(getStoreErrorCode(error));
  }
}

async function fetchPrice(productId: string): Promise<string | null> {
  const products = await fetchProducts({ skus: [productId], type: 'in-app' });
  return products?.[0]?.displayPrice ?? null;
}

/** Rejects if Google Play's query fails, so that a failure cannot be misread as an empty list. */
async function fetchPurchases(): Promise<StorePurchase[] | null> {
  return (await getAvailablePurchases()).map(convertPurchase);
}

async function showPaymentSheet(productId: string): ReturnType<Billing['requestPurchase']> {
  const result = await requestPurchase({ request: { google: { skus: [productId] } }, type: 'in-app' });
  const [purchase] = [result].flat();
  return purchase ? convertPurchase(purchase) : 'refused';
}

export const playBilling: Billing = {
  getPrice: (productId) =>
    runStoreRequest(
      () => fetchPrice(productId),
      () => null,
    ),

  listPurchases: () => runStoreRequest(fetchPurchases, () => null),

  requestPurchase: (productId) =>
    runStoreRequest(
      () => showPaymentSheet(productId),
      (errorCode) => (errorCode === 'already-owned' ? 'alreadyOwned' : 'refused'),
    ),

  async acknowledgePurchase(purchaseToken) {
    await initConnection();
    await acknowledgePurchaseAndroid(purchaseToken);
  },

  async addPurchaseListener(listener) {
    purchaseUpdatedListener((purchase) => listener(convertPurchase(purchase)));
  },
};
