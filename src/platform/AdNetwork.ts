import type { ComponentType } from 'react';

/** In dp. */
export const AD_BANNER_SIZE = { width: 320, height: 50 };

export interface AdConsent {
  /** True if the user has answered the consent form, or if the local law requires none. */
  canRequestAds: boolean;
  isFormRequired: boolean;
  /** Whether the local law requires a way to change the answer. */
  hasPrivacyOptions: boolean;
}

/** The first call loads the ads library. */
export interface AdNetwork {
  /** Asks which consent the user's region requires, and shows nothing. Offline, it returns the stored consent. */
  updateConsent: () => Promise<AdConsent>;
  showConsentForm: () => Promise<AdConsent>;
  showPrivacyOptions: () => Promise<AdConsent>;
  /** Requires `canRequestAds`. */
  startSdk: () => Promise<void>;
}

/** Requests and shows ads of `AD_BANNER_SIZE` while it is mounted. Requires `startSdk`, and may suspend. */
export type AdBanner = ComponentType;
