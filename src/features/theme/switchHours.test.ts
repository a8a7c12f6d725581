import { formatTimeOfDay, getThemeByHours, shiftTimeOfDay } from './switchHours';

test.each([
  ['07:00', '19:00', '06:59', 'night'],
  ['07:00', '19:00', '07:00', 'day'],
  ['07:00', '19:00', '18:59', 'day'],
  ['07:00', '19:00', '19:00', 'night'],
  ['07:00', '19:00', '00:00', 'night'],
  ['09:00', '01:30', '00:00', 'day'],
  ['09:00', '01:30', '01:30', 'night'],
  ['09:00', '01:30', '09:00', 'day'],
  ['07:00', '07:00', '03:00', 'day'],
])('with day from %s and night from %s, %s is %s', (dayStart, nightStart, timeOfDay, expectedTheme) => {
  expect(getThemeByHours(new Date(`2027-01-08T${timeOfDay}:00`), { dayStart, nightStart })).toBe(expectedTheme);
});

test.each([
  ['07:00', -5, '06:55'],
  ['23:30', 60, '00:30'],
  ['00:00', -5, '23:55'],
])('shifts %s by %d minutes to %s', (timeOfDay, offsetMinutes, expectedTime) => {
  expect(shiftTimeOfDay(timeOfDay, offsetMinutes)).toBe(expectedTime);
});

test.each([
  ['19:05', '24', '19:05'],
  ['19:05', '12', '7:05 PM'],
  ['00:00', '12', '12:00 AM'],
] as const)('formats %s on the %s-hour clock as %s', (timeOfDay, clockFormat, expectedText) => {
  expect(formatTimeOfDay(timeOfDay, clockFormat)).toBe(expectedText);
});
