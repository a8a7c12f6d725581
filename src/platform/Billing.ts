export interface StorePurchase {
  productId: string;
  purchaseToken: string;
  /** `pending` until the store has received the payment. */
  state: 'pending' | 'purchased';
  isAcknowledged: boolean;
}

/** One-time products of the app store. The first call loads the billing library. */
export interface Billing {
  /** Returns the localized price, or null if the store is unreachable or does not sell `productId`. */
  getPrice: (productId: string) => Promise<string | null>;
  /** Lists the account's purchases, without refunded ones. Null if the store does not respond. */
  listPurchases: () => Promise<StorePurchase[] | null>;
  /** Resolves once the store's payment sheet has closed. `refused` covers a cancellation and every store error. */
  requestPurchase: (productId: string) => Promise<StorePurchase | 'alreadyOwned' | 'refused'>;
  /** The store refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase: (purchaseToken: string) => Promise<void>;
  /** Reports each new or changed purchase, for the life of the process. A refund is not reported. */
  addPurchaseListener: (listener: (purchase: StorePurchase) => void) => Promise<void>;
}
