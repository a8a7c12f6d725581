import Constants from 'expo-constants';
import { totalMemory } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';

import { schedulerModule } from '../../modules/car-dock/src/SchedulerModule';
import type { DeviceInfo } from '../platform/DeviceInfo';

/** Excludes numeric regions, such as the 419 of Latin American Spanish. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

function getLocalDate(timestampMs: number): Date {
  const shiftedDate = new Date(timestampMs + schedulerModule.getUtcOffsetMs(timestampMs));
  return new Date(
    shiftedDate.getUTCFullYear(),
    shiftedDate.getUTCMonth(),
    shiftedDate.getUTCDate(),
    shiftedDate.getUTCHours(),
    shiftedDate.getUTCMinutes(),
    shiftedDate.getUTCSeconds(),
  );
}

export function createAndroidDeviceInfo(): DeviceInfo {
  return {
    getAppVersion: () => Constants.expoConfig?.version ?? '',

    getPrivacyPolicyUrl: () => process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,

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

    getLocalDate,

    getTotalMemoryBytes: () => totalMemory,
  };
}
