import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/Permissions';

import type { FakeAppLifecycle } from './createFakeAppLifecycle';

type Statuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface FakePermissions extends Permissions {
  /** A missing entry means `denied`. */
  store: StoreApi<Statuses>;
  /** While the app is in the background it gets no event for the change, as on a phone. */
  setStatus: (name: PermissionName, status: PermissionStatus) => void;
  /** Sets the outcome of the permission's dialog, which is `granted` by default. */
  setDialogAnswer: (name: PermissionName, status: PermissionStatus) => void;
  getRequestedNames: () => PermissionName[];
}

export function createFakePermissions(appLifecycle: FakeAppLifecycle): FakePermissions {
  const store = createStore<Statuses>(() => ({ locationServices: 'granted' }));
  const dialogAnswers: Statuses = {};
  const requestedNames: PermissionName[] = [];

  function openSettings(name: PermissionName): Promise<void> {
    appLifecycle.showOtherApp(`System settings: ${name}`);
    return new Promise((resolve) => {
      const unsubscribe = appLifecycle.subscribeToForeground(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    store,
    getStatus: async (name) => store.getState()[name] ?? 'denied',
    async requestPermission(name) {
      requestedNames.push(name);
      appLifecycle.showOtherApp('Permission dialog');
      store.setState({ [name]: dialogAnswers[name] ?? 'granted' });
      appLifecycle.resumeApp();
    },
    openSettings,
    subscribeToChanges: (listener) =>
      store.subscribe(() => {
        if (appLifecycle.isForeground()) {
          listener();
        }
      }),
    setStatus: (name, status) => store.setState({ [name]: status }),
    setDialogAnswer(name, status) {
      dialogAnswers[name] = status;
    },
    getRequestedNames: () => requestedNames,
  };
}
