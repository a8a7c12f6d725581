import countryCodes from './countryCodes.generated.json';
import { getCountryName } from './getCountryName';

test.each([
  ['DE', 'auto', 'Deutschland'],
  ['DE', 'fr', 'Allemagne'],
  ['AT', 'auto', 'Österreich'],
  ['PL', 'auto', 'Polska'],
  ['LI', 'en', 'Liechtenstein'],
  ['ZZ', 'en', null],
])('names %s in the language %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

test('names every country of the offline map', () => {
  expect(Object.values(countryCodes).filter((countryCode) => !getCountryName(countryCode, 'auto'))).toEqual([]);
});
