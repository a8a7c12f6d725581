import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AppShortcut,
  ProviderResult,
  ShortcutHost,
  ShortcutKey,
  ShortcutProvider,
} from '../../src/platform/ShortcutHost';

import { createIconUri, type FakeAppLauncher } from './createFakeAppLauncher';
import type { FakeAppLifecycle } from './createFakeAppLifecycle';
import { PLAYLIST_INTENT_URI } from './createFakeIntentLauncher';
import type { FakePermissions } from './createFakePermissions';

const PROVIDERS: ShortcutProvider[] = [
  { name: 'Playlist', appName: 'Music', packageName: 'com.example.music', className: 'PlaylistPickerActivity' },
];

const PUBLISHED_SHORTCUTS: AppShortcut[] = [
  { name: 'Home', appName: 'Maps', packageName: 'com.example.maps', shortcutId: 'home' },
  { name: 'Work', appName: 'Maps', packageName: 'com.example.maps', shortcutId: 'work' },
  { name: 'Traffic news', appName: 'Radio', packageName: 'com.example.radio', shortcutId: 'traffic' },
];

interface ShortcutState {
  publishedShortcuts: AppShortcut[];
  pinnedKeys: ShortcutKey[];
  providerResult: ProviderResult;
}

export interface FakeShortcutHost extends ShortcutHost {
  store: StoreApi<ShortcutState>;
}

interface Dependencies {
  appLauncher: FakeAppLauncher;
  appLifecycle: FakeAppLifecycle;
  permissions: FakePermissions;
}

function includesKey(keys: ShortcutKey[], { packageName, shortcutId }: ShortcutKey): boolean {
  return keys.some((key) => key.packageName === packageName && key.shortcutId === shortcutId);
}

export function createFakeShortcutHost({ appLauncher, appLifecycle, permissions }: Dependencies): FakeShortcutHost {
  const store = createStore<ShortcutState>(() => ({
    publishedShortcuts: PUBLISHED_SHORTCUTS,
    pinnedKeys: [],
    providerResult: { kind: 'intent', name: 'Road trip', intentUri: PLAYLIST_INTENT_URI },
  }));

  function isHomeApp(): boolean {
    return permissions.store.getState().homeRole === 'granted';
  }

  function isAccessible(key: ShortcutKey): boolean {
    const { pinnedKeys, publishedShortcuts } = store.getState();
    return includesKey(pinnedKeys, key) || (isHomeApp() && includesKey(publishedShortcuts, key));
  }

  async function isPackageInstalled(packageName: string): Promise<boolean> {
    return (await appLauncher.listApps()).some((app) => app.packageName === packageName);
  }

  return {
    store,
    listProviders: async () => PROVIDERS,
    runProvider: async () => store.getState().providerResult,
    listAppShortcuts: async () => (isHomeApp() ? store.getState().publishedShortcuts : []),
    async getShortcutIconUri(key) {
      const shortcut = store.getState().publishedShortcuts.find((candidate) => includesKey([candidate], key));
      return shortcut && isHomeApp() ? createIconUri(shortcut) : null;
    },
    listPinnedShortcuts: async () => (isHomeApp() ? store.getState().pinnedKeys : []),
    async setPinnedShortcuts(packageName, shortcutIds) {
      if (!isHomeApp()) {
        throw new Error('setPinnedShortcuts requires the homeRole permission');
      }
      const otherKeys = store.getState().pinnedKeys.filter((key) => key.packageName !== packageName);
      const packageKeys = shortcutIds.map((shortcutId) => ({ packageName, shortcutId })).filter(isAccessible);
      store.setState({ pinnedKeys: [...otherKeys, ...packageKeys] });
    },
    async startAppShortcut(key) {
      const canStart = isAccessible(key) && (await isPackageInstalled(key.packageName));
      if (canStart) {
        appLifecycle.showOtherApp(`Shortcut: ${key.shortcutId}`);
      }
      return canStart;
    },
    isPackageInstalled,
  };
}
