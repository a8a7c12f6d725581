import { chooseLocale, chooseLocaleOptions } from './speechLocales';

test.each([
  ['en', 'GB', [], 'en-GB'],
  ['en', 'DE', [], 'en-US'],
  ['de', null, [], 'de-DE'],
  ['de', 'AT', ['en-US', 'de-DE'], 'de-DE'],
  ['de', 'AT', ['de-DE', 'de-AT'], 'de-AT'],
])(
  'for language %s in region %s with the packs %j chooses %s',
  (language, regionCode, offlineLocales, expectedLocale) => {
    expect(chooseLocale(language, { regionCode, offlineLocales })).toBe(expectedLocale);
  },
);

test("recognizes online without switching if only the other language's pack is installed", () => {
  const options = chooseLocaleOptions('de', { regionCode: 'DE', offlineLocales: ['en-US'] });

  expect(options).toEqual({ locale: 'de-DE', isOnDevice: false, switchLocales: [] });
});

test('switches between English and German if both packs are installed', () => {
  const options = chooseLocaleOptions('de', { regionCode: 'DE', offlineLocales: ['de-DE', 'en-GB', 'fr-FR'] });

  expect(options.switchLocales).toEqual(['en-GB', 'de-DE']);
});
