import { isNumber, isString, isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import type { Billing, StorePurchase } from '../../platform/Billing';
import type { Connectivity } from '../../platform/Connectivity';
import type { Scheduler } from '../../platform/Scheduler';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { hasFields, isNullOr } from '../storage/typeGuards';

import {
  applyPurchases,
  applyStoreFailure,
  isProPurchase,
  type Entitlement,
  type EntitlementState,
} from './entitlement';
import { waitForStore } from './waitForStore';

export interface ProState extends EntitlementState {
  /** False until the store has responded, failed or timed out once in this process. */
  isChecked: boolean;
}

/** Synchronizes the cached entitlement with the store. Only `loadState` can reject. */
interface EntitlementTracker {
  store: ReadonlyStore<ProState>;
  loadState: () => Promise<void>;
  /** Resolves to whether the store responded in time. A late response is still applied. */
  checkPurchases: () => Promise<boolean>;
  /** Applies a purchase that the store has just reported. */
  recordPurchase: (purchase: StorePurchase) => Promise<void>;
}

export interface TrackerDependencies {
  billing: Billing;
  connectivity: Connectivity;
  scheduler: Scheduler;
  errors: ErrorReporter;
  storage: StorageService;
}

const isEntitlement = hasFields<Entitlement>({ productId: isString, purchaseToken: isString, verifiedAtMs: isNumber });

function needsAcknowledgement(purchase: StorePurchase): boolean {
  return isProPurchase(purchase) && purchase.state === 'purchased' && !purchase.isAcknowledged;
}

export function createEntitlementTracker(dependencies: TrackerDependencies): EntitlementTracker {
  const { billing, connectivity, scheduler, errors, storage } = dependencies;
  const store = createStore<ProState>(() => ({ entitlement: null, status: 'free', isChecked: false }));
  const cache = createDeviceValue(storage, 'entitlement', null, isNullOr(isEntitlement));
  let recordedPurchaseCount = 0;

  /** A cache of any age counts until a check fails, so that a week without driving locks no widget. */
  async function loadState(): Promise<void> {
    await cache.loadValue();
    const entitlement = cache.store.getState();
    store.setState({ entitlement, status: entitlement ? 'active' : 'free' });
  }

  /** The state changes before the write, so that a full disk cannot withhold what the user has paid for. */
  async function updateState({ entitlement, status }: EntitlementState): Promise<void> {
    const isChanged = !isEqual(entitlement, store.getState().entitlement);
    store.setState({ entitlement, status, isChecked: true });
    if (isChanged) {
      await cache.updateValue(() => entitlement);
    }
  }

  /** A failed acknowledgement is repeated by the next check, in which the purchase is still unacknowledged. */
  async function handlePurchases(purchases: StorePurchase[]): Promise<void> {
    for (const { purchaseToken } of purchases.filter(needsAcknowledgement)) {
      void errors.runGuarded(() => billing.acknowledgePurchase(purchaseToken));
    }
    await errors.runGuarded(() => updateState(applyPurchases(store.getState(), purchases, Date.now())));
  }

  /** Offline, the store responds from its cache, which may have been cleared, so a list without Pro gives null. */
  async function listReliablePurchases(): Promise<StorePurchase[] | null> {
    const purchases = await billing.listPurchases();
    return purchases?.some(isProPurchase) || (await connectivity.isOnline()) ? purchases : null;
  }

  async function queryPurchases(): Promise<boolean> {
    const purchaseCountAtStart = recordedPurchaseCount;
    const purchases = await errors.runGuarded(listReliablePurchases);
    // A list that was requested before a purchase completed would be misread as its refund.
    if (purchases && recordedPurchaseCount === purchaseCountAtStart) {
      await handlePurchases(purchases);
    }
    return Boolean(purchases);
  }

  async function checkPurchases(): Promise<boolean> {
    const hasResponded = (await waitForStore(queryPurchases(), scheduler)) ?? false;
    if (!hasResponded) {
      await errors.runGuarded(() => updateState(applyStoreFailure(store.getState(), Date.now())));
    }
    return hasResponded;
  }

  async function recordPurchase(purchase: StorePurchase): Promise<void> {
    if (isProPurchase(purchase)) {
      recordedPurchaseCount += 1;
      await handlePurchases([purchase]);
    }
  }

  return { store, loadState, checkPurchases, recordPurchase };
}
