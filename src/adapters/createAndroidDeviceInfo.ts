import Constants from 'expo-constants';
import { totalMemory } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceInfo } from '../platform/DeviceInfo';

/** Excludes numeric regions, such as the 419 of Latin American Spanish. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export function createAndroidDeviceInfo(): DeviceInfo {
  return {
    getAppVersion: () => Constants.expoConfig?.version ?? '',

    getLocale() {
      const locales = getLocales();
      // A language chosen for this app alone comes first and may name no region.
      const regionCodes = locales.flatMap((locale) => locale.regionCode ?? []);
      return {
        languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
        regionCode: regionCodes.find((regionCode) => COUNTRY_CODE_PATTERN.test(regionCode)) ?? null,
        uses24HourClock: getCalendars()[0].uses24hourClock === true,
      };
    },

    getTotalMemoryBytes: () => totalMemory,
  };
}
