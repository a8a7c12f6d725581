import type { StorePurchase } from '../../platform/Billing';

export const PRO_PRODUCT_ID = 'pro_unlock';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The cached proof that the user has paid for Pro. */
export interface Entitlement {
  productId: string;
  purchaseToken: string;
  /** When the store last listed the purchase, by the wall clock. */
  verifiedAtMs: number;
}

/** `unverified` is a purchase that the store has not confirmed within `CACHE_LIFETIME_MS`. */
export type ProStatus = 'free' | 'pending' | 'active' | 'unverified';

export interface EntitlementState {
  entitlement: Entitlement | null;
  status: ProStatus;
}

export function isProPurchase(purchase: StorePurchase): boolean {
  return purchase.productId === PRO_PRODUCT_ID;
}

/** A user who has paid sees neither ads nor an offer to buy. */
export function hasPaid(status: ProStatus): boolean {
  return status === 'active' || status === 'unverified';
}

/** Returns the state after the store was slow or unreachable. It never loses the entitlement. */
export function applyStoreFailure(state: EntitlementState, nowMs: number): EntitlementState {
  if (!state.entitlement) {
    return { entitlement: null, status: state.status };
  }
  const verifiedAtMs = Math.min(state.entitlement.verifiedAtMs, nowMs);
  return {
    entitlement: { ...state.entitlement, verifiedAtMs },
    status: nowMs - verifiedAtMs > CACHE_LIFETIME_MS ? 'unverified' : 'active',
  };
}

/** Returns the state after the store listed `purchases`. A paid purchase stays valid for as long as it is listed. */
export function applyPurchases(
  { entitlement }: EntitlementState,
  purchases: readonly StorePurchase[],
  nowMs: number,
): EntitlementState {
  const proPurchases = purchases.filter(isProPurchase);
  const paidPurchase = proPurchases.find(
    ({ state, purchaseToken }) => state === 'purchased' || purchaseToken === entitlement?.purchaseToken,
  );
  if (!paidPurchase) {
    return { entitlement: null, status: proPurchases.length > 0 ? 'pending' : 'free' };
  }
  const { productId, purchaseToken } = paidPurchase;
  return { entitlement: { productId, purchaseToken, verifiedAtMs: nowMs }, status: 'active' };
}
