import { range } from 'es-toolkit/math';

import { convertFromKmh, convertToKmh, isAboveLimit } from './speedLimit';

test('keeps every whole mph limit when it is stored in whole km/h', () => {
  const limitsMph = range(15, 156);

  expect(limitsMph.map((limit) => convertFromKmh(convertToKmh(limit, 'mph'), 'mph'))).toEqual(limitsMph);
});

test.each([
  [105.4, 'kmh', false],
  [105.6, 'kmh', true],
  [105.3, 'mph', false],
  [105.45, 'mph', true],
])('with a limit of 105 km/h or 65 mph, %d km/h shown in %s is above it: %s', (speedKmh, speedUnit, expected) => {
  expect(isAboveLimit(speedKmh / 3.6, { speedAlertLimitKmh: 105, speedUnit })).toBe(expected);
});
