import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AD_BANNER_SIZE, type AdConsent, type AdNetwork } from '../../src/platform/AdNetwork';

import type { FakeConnectivity } from './createFakeConnectivity';

const UNKNOWN_CONSENT: AdConsent = { canRequestAds: false, isFormRequired: false, hasPrivacyOptions: false };

interface AdNetworkState {
  /** Whether the user is in a region whose law requires consent. */
  isConsentRegion: boolean;
  /** The user answers each form at once. */
  answeredForms: ('consent' | 'privacyOptions')[];
}

export interface FakeAdNetwork extends AdNetwork {
  store: StoreApi<AdNetworkState>;
  isSdkStarted: () => boolean;
}

export function createFakeAdNetwork(connectivity: FakeConnectivity): FakeAdNetwork {
  const store = createStore<AdNetworkState>(() => ({ isConsentRegion: false, answeredForms: [] }));
  let isSdkStarted = false;

  function getConsent(): AdConsent {
    const { isConsentRegion, answeredForms } = store.getState();
    const isFormRequired = isConsentRegion && answeredForms.length === 0;
    return { canRequestAds: !isFormRequired, isFormRequired, hasPrivacyOptions: isConsentRegion };
  }

  async function answerForm(form: AdNetworkState['answeredForms'][number]): Promise<AdConsent> {
    store.setState(({ answeredForms }) => ({ answeredForms: [...answeredForms, form] }));
    return getConsent();
  }

  return {
    store,
    updateConsent: async () => ((await connectivity.isOnline()) ? getConsent() : UNKNOWN_CONSENT),
    showConsentForm: () => answerForm('consent'),
    showPrivacyOptions: () => answerForm('privacyOptions'),
    async startSdk() {
      isSdkStarted = true;
    },
    isSdkStarted: () => isSdkStarted,
  };
}

export function FakeAdBanner(): ReactNode {
  return (
    <View style={styles.banner}>
      <Text style={styles.text}>Test ad</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...AD_BANNER_SIZE, alignItems: 'center', justifyContent: 'center', backgroundColor: '#4A5360' },
  text: { color: '#FFFFFF' },
});
