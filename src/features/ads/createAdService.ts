import { createStore } from 'zustand/vanilla';

import type { AdConsent, AdNetwork } from '../../platform/AdNetwork';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { ProService } from '../billing/createProService';
import { hasPaid } from '../billing/entitlement';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { LocationAccessService } from '../location/createLocationAccessService';
import type { LocationService } from '../location/createLocationService';
import type { LockScreenService } from '../lock-screen/createLockScreenService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeCode } from '../notices/Notice';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runWhile } from '../state/runWhile';

import { createStopTracker } from './createStopTracker';

/** Long enough for a first GPS fix, which shows whether the car is moving. */
const CONSENT_FORM_DELAY_MS = 5_000;

/** Longer than a red light or most tunnels, so that the consent form does not open during a drive. */
const MIN_STOP_DURATION_MS = 5 * 60_000;

interface AdState extends AdConsent {
  isSdkStarted: boolean;
}

export interface AdService {
  store: ReadonlyStore<AdState>;
  /** Without Pro: gathers consent, and then starts the SDK. */
  startService: () => void;
  /** Never rejects. */
  showPrivacyOptions: () => Promise<void>;
}

interface Dependencies {
  adNetwork: AdNetwork;
  scheduler: Scheduler;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  location: LocationService;
  locationAccess: LocationAccessService;
  lockScreen: LockScreenService;
  navigation: NavigationService;
  pro: ProService;
}

export function createAdService(dependencies: Dependencies): AdService {
  const { adNetwork, scheduler, errors, lifecycle, location, locationAccess, lockScreen, navigation, pro } =
    dependencies;
  const store = createStore<AdState>(() => ({
    canRequestAds: false,
    isFormRequired: false,
    hasPrivacyOptions: false,
    isSdkStarted: false,
  }));
  const stopTracker = createStopTracker(dependencies);
  let isFormOpen = false;

  /** Waits for the first purchase check, because after a reinstallation only the store knows about Pro. */
  function canUseAdNetwork(): boolean {
    const { isChecked, status } = pro.store.getState();
    const isAppUsable = lifecycle.isForeground() && !lockScreen.store.getState().isLocked;
    return isChecked && !hasPaid(status) && isAppUsable;
  }

  function needsConsentUpdate(): boolean {
    const { canRequestAds, isFormRequired } = store.getState();
    return !canRequestAds && !isFormRequired && canUseAdNetwork();
  }

  function needsConsentForm(): boolean {
    const isDockUncovered = navigation.store.getState().screenKind === 'dock' && !locationAccess.needsIntro();
    return store.getState().isFormRequired && isDockUncovered && !stopTracker.isMoving() && canUseAdNetwork();
  }

  function needsSdkStart(): boolean {
    const { canRequestAds, isSdkStarted } = store.getState();
    return canRequestAds && !isSdkStarted && canUseAdNetwork();
  }

  function storeConsent(requestConsent: () => Promise<AdConsent>, failureCode?: NoticeCode): Promise<void> {
    return errors.runGuarded(async () => store.setState(await requestConsent()), failureCode);
  }

  async function showConsentForm(): Promise<void> {
    if (!isFormOpen) {
      isFormOpen = true;
      await storeConsent(adNetwork.showConsentForm);
      isFormOpen = false;
    }
  }

  function scheduleConsentForm(): CancelTimeout {
    const delayMs = Math.max(CONSENT_FORM_DELAY_MS, MIN_STOP_DURATION_MS - stopTracker.getStopDurationMs());
    return scheduler.scheduleTimeout(() => void showConsentForm(), delayMs);
  }

  async function startSdk(): Promise<void> {
    await adNetwork.startSdk();
    store.setState({ isSdkStarted: true });
  }

  /** A step that fails is repeated when the app next enters the foreground. */
  function startService(): void {
    const stores = [store, lifecycle.store, lockScreen.store, pro.store];
    runWhile(stores, needsConsentUpdate, () => void storeConsent(adNetwork.updateConsent));
    // Subscribes first, so that `scheduleConsentForm` reads a current stop duration.
    stopTracker.startTracking();
    runWhile([...stores, location.store, navigation.store], needsConsentForm, scheduleConsentForm);
    runWhile(stores, needsSdkStart, () => void errors.runGuarded(startSdk));
  }

  return { store, startService, showPrivacyOptions: () => storeConsent(adNetwork.showPrivacyOptions, 'actionFailed') };
}
