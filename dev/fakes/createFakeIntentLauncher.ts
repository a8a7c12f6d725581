import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IntentDescription, IntentLauncher } from '../../src/platform/IntentLauncher';

import type { FakeAppLifecycle } from './createFakeAppLifecycle';

export const PLAYLIST_INTENT_URI = 'intent://playlist/7#Intent;scheme=music;package=com.example.music;end';

export const PLAYLIST_INTENT: IntentDescription = {
  action: 'android.intent.action.VIEW',
  dataScheme: 'music',
  dataSchemeSpecificPart: '//playlist/7',
  hasOwnProviderData: false,
  flags: 0,
  activities: [{ packageName: 'com.example.music', isOwnPackage: false, isExported: true, permission: null }],
};

interface HandlerState {
  hasVoiceAssistant: boolean;
  /** The app that opens URIs, or null if none is installed. */
  uriHandlerPackageName: string | null;
}

export interface FakeIntentLauncher extends IntentLauncher {
  store: StoreApi<HandlerState>;
  /** Sets how Android parses `intentUri`, as differences from `PLAYLIST_INTENT`. An unknown URI is malformed. */
  defineIntent: (intentUri: string, overrides: Partial<IntentDescription>) => void;
  getStartedIntents: () => { intentUri: string; flags: number }[];
}

export function createFakeIntentLauncher(appLifecycle: FakeAppLifecycle): FakeIntentLauncher {
  const store = createStore<HandlerState>(() => ({
    hasVoiceAssistant: true,
    uriHandlerPackageName: 'com.example.maps',
  }));
  const descriptionsByUri = new Map([[PLAYLIST_INTENT_URI, PLAYLIST_INTENT]]);
  const startedIntents: { intentUri: string; flags: number }[] = [];

  function showAppIfInstalled(isInstalled: boolean, name: string): boolean {
    if (isInstalled) {
      appLifecycle.showOtherApp(name);
    }
    return isInstalled;
  }

  return {
    store,
    describeIntent: async (intentUri) => descriptionsByUri.get(intentUri) ?? null,
    async startIntent(intentUri, flags) {
      startedIntents.push({ intentUri, flags });
      appLifecycle.showOtherApp(intentUri);
      return true;
    },
    startVoiceCommand: async () => showAppIfInstalled(store.getState().hasVoiceAssistant, 'Voice assistant'),
    resolveUriHandler: async () => store.getState().uriHandlerPackageName,
    openUri: async (uri) => showAppIfInstalled(store.getState().uriHandlerPackageName !== null, uri),
    defineIntent(intentUri, overrides) {
      descriptionsByUri.set(intentUri, { ...PLAYLIST_INTENT, ...overrides });
    },
    getStartedIntents: () => startedIntents,
  };
}
