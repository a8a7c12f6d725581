import { formatDistance, formatDuration } from './tripFormats';

test.each([
  [0, 'kmh', 'en', '0.0 km'],
  [43_040, 'kmh', 'de', '43,0 km'],
  [43_040, 'mph', 'en', '26.7 mi'],
  [99_960, 'kmh', 'en', '100 km'],
])('formats %i m for %s in %s as %s', (distanceM, speedUnit, language, expectedText) => {
  expect(formatDistance(distanceM, speedUnit, language)).toBe(expectedText);
});

test.each([
  [59_999, '0 min'],
  [3_599_999, '59 min'],
  [3_900_000, '1:05 h'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
