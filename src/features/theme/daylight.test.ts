import { getDaylight, getThemeBySun } from './daylight';

const POSITIONS = {
  Berlin: { latitude: 52.5, longitude: 13.4 },
  Tromsø: { latitude: 69.6, longitude: 19 },
  Reykjavík: { latitude: 64.1, longitude: -21.9 },
  Auckland: { latitude: -36.8, longitude: 174.8 },
  Honolulu: { latitude: 21.3, longitude: -157.9 },
};

test('the sun sets in Berlin at 16:11 on 2027-01-08', () => {
  const { sunset } = getDaylight(new Date('2027-01-08T12:00+01:00'), POSITIONS.Berlin);

  expect(sunset).toEqual(new Date('2027-01-08T16:11+01:00'));
});

test.each([
  ['Berlin', '2027-01-08T08:00+01:00', 'night', 'before sunrise'],
  ['Berlin', '2027-01-08T16:10+01:00', 'day', 'a minute before sunset'],
  ['Berlin', '2027-01-08T16:11+01:00', 'night', 'at sunset'],
  ['Tromsø', '2027-06-21T00:30+02:00', 'day', 'in the polar day'],
  ['Tromsø', '2026-12-21T12:00+01:00', 'night', 'in the polar night'],
  ['Tromsø', '2027-05-18T12:00+02:00', 'day', 'on a day with a sunrise only'],
  ['Tromsø', '2027-07-25T12:00+02:00', 'day', 'on a day with a sunset only'],
  ['Reykjavík', '2027-06-22T00:01+00:00', 'day', 'before a sunset after midnight'],
  ['Auckland', '2027-01-08T08:00+13:00', 'day', 'while the UTC date is the previous one'],
  ['Honolulu', '2027-01-08T17:00-10:00', 'day', 'while the UTC date is the next one'],
] as const)('%s at %s has %s, %s', (cityName, dateText, expectedTheme, _description) => {
  expect(getThemeBySun(new Date(dateText), POSITIONS[cityName])).toBe(expectedTheme);
});
