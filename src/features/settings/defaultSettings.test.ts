import { getDefaultSettings } from './defaultSettings';

const LOCALE = { languageCodes: ['en'], regionCode: null, uses24HourClock: true };

test.each([
  { regionCode: 'US', speedUnit: 'mph', altitudeUnit: 'ft', dateStyle: 'us' },
  { regionCode: 'GB', speedUnit: 'mph', altitudeUnit: 'm', dateStyle: 'eu' },
  { regionCode: 'DE', speedUnit: 'kmh', altitudeUnit: 'm', dateStyle: 'eu' },
  { regionCode: null, speedUnit: 'kmh', altitudeUnit: 'm', dateStyle: 'eu' },
])('uses $speedUnit, $altitudeUnit and $dateStyle dates in region $regionCode', ({ regionCode, ...expected }) => {
  expect(getDefaultSettings({ ...LOCALE, regionCode })).toMatchObject(expected);
});

test.each([
  { languageCodes: ['de', 'en'], expected: 'de' },
  { languageCodes: ['fr', 'de'], expected: 'de' },
  { languageCodes: ['fr'], expected: 'en' },
])('chooses $expected from the phone languages $languageCodes', ({ languageCodes, expected }) => {
  expect(getDefaultSettings({ ...LOCALE, languageCodes })).toMatchObject({
    language: expected,
    directionLanguage: expected,
  });
});

test('follows the clock format of the phone', () => {
  expect(getDefaultSettings({ ...LOCALE, uses24HourClock: false }).clockFormat).toBe('12');
});
