import { createStore } from 'zustand/vanilla';

import type { AppLauncher, InstalledApp } from '../../platform/AppLauncher';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

interface AppState {
  /** Null until `watchInstalledApps` has read the list for the first time. */
  installedApps: InstalledApp[] | null;
  /** By package name. Null for an app that is not installed, undefined until loaded. */
  iconUris: Partial<Record<string, string | null>>;
}

export interface AppService {
  store: ReadonlyStore<AppState>;
  startService: () => void;
  /** Reads `installedApps` and keeps it current until unsubscribed. The Dock needs no list, so a start reads none. */
  watchInstalledApps: () => Unsubscribe;
  /** Loads the app's entry of `iconUris` once and keeps it current. */
  requestIcon: (packageName: string) => void;
  /** Resolves to whether the app started. Otherwise a notice gives the reason. */
  launchApp: (packageName: string) => Promise<boolean>;
}

interface Dependencies {
  appLauncher: AppLauncher;
  errors: ErrorReporter;
  notices: NoticeService;
}

export function createAppService({ appLauncher, errors, notices }: Dependencies): AppService {
  const store = createStore<AppState>(() => ({ installedApps: null, iconUris: {} }));
  const iconPackageNames = new Set<string>();

  async function loadInstalledApps(): Promise<void> {
    const installedApps = await errors.runGuarded(() => appLauncher.listApps(), 'actionFailed');
    store.setState((state) => ({ installedApps: installedApps ?? state.installedApps ?? [] }));
  }

  async function loadIcon(packageName: string): Promise<void> {
    const iconUri = await errors.runGuarded(() => appLauncher.getAppIconUri(packageName));
    store.setState(({ iconUris }) => ({ iconUris: { ...iconUris, [packageName]: iconUri ?? null } }));
  }

  function startService(): void {
    appLauncher.subscribeToAppChanges((packageName) => {
      if (iconPackageNames.has(packageName)) {
        void loadIcon(packageName);
      }
    });
  }

  function watchInstalledApps(): Unsubscribe {
    void loadInstalledApps();
    return appLauncher.subscribeToAppChanges(() => void loadInstalledApps());
  }

  function requestIcon(packageName: string): void {
    if (!iconPackageNames.has(packageName)) {
      iconPackageNames.add(packageName);
      void loadIcon(packageName);
    }
  }

  async function launchApp(packageName: string): Promise<boolean> {
    const result = await errors.runGuarded(() => appLauncher.launchApp(packageName), 'actionFailed');
    if (result === 'notInstalled') {
      notices.showNotice({ code: 'appNotInstalled' });
    }
    return result === 'launched';
  }

  return { store, startService, watchInstalledApps, requestIcon, launchApp };
}
