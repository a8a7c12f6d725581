import type { AdsConsentInfo } from 'react-native-google-mobile-ads';

import type { AdConsent, AdNetwork } from '../../platform/AdNetwork';

/** The library's enums as their string values, since importing an enum would load the library. */
interface ConsentInfo {
  canRequestAds: boolean;
  status: `${AdsConsentInfo['status']}`;
  privacyOptionsRequirementStatus: `${AdsConsentInfo['privacyOptionsRequirementStatus']}`;
}

function convertConsentInfo({ canRequestAds, status, privacyOptionsRequirementStatus }: ConsentInfo): AdConsent {
  return {
    canRequestAds,
    isFormRequired: status === 'REQUIRED',
    hasPrivacyOptions: privacyOptionsRequirementStatus === 'REQUIRED',
  };
}

/** Imports the library on use, so that it never loads with Pro. */
export function createAndroidAdNetwork(): AdNetwork {
  return {
    async updateConsent() {
      const { AdsConsent } = await import('react-native-google-mobile-ads');
      return convertConsentInfo(await AdsConsent.requestInfoUpdate().catch(() => AdsConsent.getConsentInfo()));
    },

    async showConsentForm() {
      const { AdsConsent } = await import('react-native-google-mobile-ads');
      return convertConsentInfo(await AdsConsent.loadAndShowConsentFormIfRequired());
    },

    async showPrivacyOptions() {
      const { AdsConsent } = await import('react-native-google-mobile-ads');
      return convertConsentInfo(await AdsConsent.showPrivacyOptionsForm());
    },

    async startSdk() {
      const { MobileAds } = await import('react-native-google-mobile-ads');
      await MobileAds().initialize();
    },
  };
}
