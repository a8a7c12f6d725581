import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceInfo, DeviceLocale } from '../../src/platform/DeviceInfo';

interface DeviceState {
  locale: DeviceLocale;
  totalMemoryGib: number;
}

export interface FakeDeviceInfo extends DeviceInfo {
  store: StoreApi<DeviceState>;
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
  const store = createStore<DeviceState>(() => ({
    locale: { languageCodes: ['en'], regionCode: 'DE', uses24HourClock: true },
    totalMemoryGib: 7.4,
  }));

  return {
    store,
    getAppVersion: () => '0.0.0-dev',
    getLocale: () => store.getState().locale,
    getTotalMemoryBytes: () => store.getState().totalMemoryGib * 2 ** 30,
  };
}
