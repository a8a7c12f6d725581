import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceInfo, DeviceLocale } from '../../src/platform/DeviceInfo';

interface DeviceState {
  locale: DeviceLocale;
  totalMemoryGib: number;
  /** How far the phone's time zone is ahead of the one in which the process started. */
  timeZoneChangeHours: number;
}

export interface FakeDeviceInfo extends DeviceInfo {
  store: StoreApi<DeviceState>;
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
  const store = createStore<DeviceState>(() => ({
    locale: { languageCodes: ['en'], regionCode: 'DE', uses24HourClock: true },
    totalMemoryGib: 7.4,
    timeZoneChangeHours: 0,
  }));

  return {
    store,
    getAppVersion: () => '0.0.0-dev',
    getPrivacyPolicyUrl: () => 'https://example.com/privacy',
    getLocale: () => store.getState().locale,
    getLocalDate: (timestampMs) => new Date(timestampMs + store.getState().timeZoneChangeHours * 3_600_000),
    getTotalMemoryBytes: () => store.getState().totalMemoryGib * 2 ** 30,
  };
}
