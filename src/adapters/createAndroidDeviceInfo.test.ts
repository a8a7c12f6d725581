import { getLocales } from 'expo-localization';

import { createAndroidDeviceInfo } from './createAndroidDeviceInfo';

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
