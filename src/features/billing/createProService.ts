import { scheduleInterval } from '../../platform/scheduleInterval';
import type { CancelTimeout } from '../../platform/Scheduler';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runWhile } from '../state/runWhile';

import { createEntitlementTracker, type ProState, type TrackerDependencies } from './createEntitlementTracker';
import { PRO_PRODUCT_ID, type ProStatus } from './entitlement';
import { waitForStore } from './waitForStore';

/** Lets the Dock draw its first frames before the billing library loads. */
const FIRST_CHECK_DELAY_MS = 500;

const UNVERIFIED_RETRY_INTERVAL_MS = 30_000;

/** Only `loadState` can reject. */
export interface ProService {
  store: ReadonlyStore<ProState>;
  loadState: () => Promise<void>;
  /** Checks the purchase each time the app enters the foreground. */
  startService: () => void;
  /** Returns the store's localized price, or null if it is unavailable. */
  getPrice: () => Promise<string | null>;
  buyPro: () => Promise<void>;
  /** Checks the purchase now. A notice gives the reason if that does not find it. */
  restorePurchase: () => Promise<void>;
}

interface Dependencies extends TrackerDependencies {
  lifecycle: LifecycleService;
  navigation: NavigationService;
  notices: NoticeService;
}

export function createProService(dependencies: Dependencies): ProService {
  const { billing, scheduler, errors, lifecycle, navigation, notices } = dependencies;
  const { store, loadState, checkPurchases, recordPurchase } = createEntitlementTracker(dependencies);
  let isBillingStarted = false;

  function getStatus(): ProStatus {
    return store.getState().status;
  }

  function isUnverified(): boolean {
    return getStatus() === 'unverified';
  }

  function isAppVisible(): boolean {
    return lifecycle.isForeground() && navigation.store.getState().screenKind !== null;
  }

  function startBilling(): void {
    isBillingStarted = true;
    void errors.runGuarded(() => billing.addPurchaseListener((purchase) => void recordPurchase(purchase)));
    void checkPurchases();
  }

  function requestCheck(): CancelTimeout | undefined {
    if (!isBillingStarted) {
      return scheduler.scheduleTimeout(startBilling, FIRST_CHECK_DELAY_MS);
    }
    void checkPurchases();
    return undefined;
  }

  function scheduleRetries(): CancelTimeout {
    return scheduleInterval(() => void checkPurchases(), UNVERIFIED_RETRY_INTERVAL_MS, scheduler);
  }

  function startService(): void {
    runWhile([lifecycle.store, navigation.store], isAppVisible, requestCheck);
    runWhile([store, lifecycle.store, navigation.store], () => isUnverified() && isAppVisible(), scheduleRetries);
    runWhile([store], isUnverified, () => {
      notices.showNotice({ code: 'proUnverified' });
    });
  }

  async function getPrice(): Promise<string | null> {
    return (await errors.runGuarded(() => waitForStore(billing.getPrice(PRO_PRODUCT_ID), scheduler))) ?? null;
  }

  async function restorePurchase(): Promise<void> {
    if (!(await checkPurchases())) {
      notices.showNotice({ code: 'storeUnreachable' });
    } else if (getStatus() === 'free') {
      notices.showNotice({ code: 'purchaseNotFound' });
    } else if (getStatus() === 'pending') {
      notices.showNotice({ code: 'purchasePending' });
    }
  }

  async function buyPro(): Promise<void> {
    const result = (await errors.runGuarded(() => billing.requestPurchase(PRO_PRODUCT_ID))) ?? 'refused';
    if (result === 'refused') {
      notices.showNotice({ code: 'purchaseNotCompleted' });
    } else if (result === 'alreadyOwned') {
      await restorePurchase();
    } else {
      await recordPurchase(result);
    }
  }

  return { store, loadState, startService, getPrice, buyPro, restorePurchase };
}
