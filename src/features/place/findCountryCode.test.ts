import { findCountryCode } from './findCountryCode';

test.each([
  ['Paris', 48.857, 2.352, 'FR'],
  ['Istanbul, which the map puts in the sea', 41.008, 28.978, 'TR'],
  ['Murmansk', 68.97, 33.075, 'RU'],
  ['Chukotka, east of the antimeridian', 66.5, -176, 'RU'],
  ['Suva', -18.14, 178.44, 'FJ'],
  ['central Kosovo, whose polygon has no id', 42.6, 20.9, 'XK'],
])('finds the country of %s', (_description, latitude, longitude, expectedCode) => {
  expect(findCountryCode(latitude, longitude)).toBe(expectedCode);
});

test.each([
  ['Aachen', 50.776, 6.084],
  ['Geneva', 46.204, 6.143],
  ['the Atlantic', 40, -40],
])('finds no single country for %s', (_description, latitude, longitude) => {
  expect(findCountryCode(latitude, longitude)).toBeNull();
});
