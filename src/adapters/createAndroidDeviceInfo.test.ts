import { getLocales } from 'expo-localization';

import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidDeviceInfo } from './createAndroidDeviceInfo';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-device', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{ uses24hourClock: true }] }));

test('returns the languages in order, the first region and the clock format', () => {
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'de', regionCode: 'AT' },
    { languageCode: 'en', regionCode: 'US' },
  ]);

  const locale = createAndroidDeviceInfo().getLocale();

  expect(locale).toEqual({ languageCodes: ['de', 'en'], regionCode: 'AT', uses24HourClock: true });
});

test('takes the region from a later locale when the first has none', () => {
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'de', regionCode: null },
    { languageCode: 'en', regionCode: 'US' },
  ]);

  expect(createAndroidDeviceInfo().getLocale().regionCode).toBe('US');
});

test('returns no region for a numeric region code', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'es', regionCode: '419' }]);

  expect(createAndroidDeviceInfo().getLocale().regionCode).toBeNull();
});

test.each([
  [5.5, 'Sat Jan 09 2027 05:00:00'],
  [-8, 'Fri Jan 08 2027 15:30:00'],
])('reads 23:30 UTC with Android’s offset of %s hours as %s', (offsetHours, expectedText) => {
  mockNativeModule('CarDockScheduler', { getUtcOffsetMs: () => offsetHours * 3_600_000 });

  const localDate = createAndroidDeviceInfo().getLocalDate(Date.parse('2027-01-08T23:30:00Z'));

  expect(localDate.toString()).toContain(expectedText);
});
