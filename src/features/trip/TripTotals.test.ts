import * as fc from 'fast-check';

import { addSegment, EMPTY_TOTALS, getAverageSpeedMps } from './TripTotals';

function createReading(timeSec: number, distanceM: number, speedMps: number) {
  return { latitude: distanceM / 111_194.93, longitude: 0, speedMps, timestampMs: timeSec * 1000 };
}

/** Each case is the duration, the distance and the speed at both ends. */
test.each([
  ['a second of driving', [1, 20, 20], { distanceM: 20, drivingTimeMs: 1_000 }],
  ['a tunnel', [120, 3_000, 25], { distanceM: 3_000, drivingTimeMs: 120_000 }],
  ['a tunnel with a standstill at both ends', [120, 900, 0], { distanceM: 900, drivingTimeMs: 120_000 }],
  ['a gap of 30 minutes', [1_800, 40_000, 25], { distanceM: 40_000, drivingTimeMs: 1_800_000 }],
  ['20 minutes in a garage', [1_200, 25, 3], { distanceM: 25, drivingTimeMs: 22_500 }],
  ['the distance driven during a position jump of 120 m', [1, 120, 14], { distanceM: 14, drivingTimeMs: 1_000 }],
])('adds %s', (_description, [timeSec, distanceM, speedMps], expected) => {
  const totals = addSegment(EMPTY_TOTALS, createReading(0, 0, speedMps), createReading(timeSec, distanceM, speedMps));

  expect(totals.distanceM).toBeCloseTo(expected.distanceM, 0);
  expect(totals.drivingTimeMs).toBeCloseTo(expected.drivingTimeMs, 0);
});

test.each([
  ['drift at a standstill', [1, 15, 0.5]],
  ['a gap of over 30 minutes', [1_801, 40_000, 25]],
  ['a position jump at a standstill', [1, 120, 0]],
  ['a position jump during a gap', [20, 5_000, 25]],
  ['a clock that went backwards', [-5, 20, 20]],
])('adds nothing for %s', (_description, [timeSec, distanceM, speedMps]) => {
  const totals = addSegment(EMPTY_TOTALS, createReading(0, 0, speedMps), createReading(timeSec, distanceM, speedMps));

  expect(totals).toEqual({ distanceM: 0, drivingTimeMs: 0, topSpeedMps: 0 });
});

test('adds nothing for a single fix of 6 km/h at a standstill', () => {
  const totals = addSegment(EMPTY_TOTALS, createReading(0, 0, 0.2), createReading(1, 4, 1.7));

  expect(totals.distanceM).toBe(0);
});

test.each([
  [14, 16, 16],
  [14, 80, 14],
  [80, 14, 14],
])('takes %i and then %i m/s as a top speed of %i m/s', (startSpeedMps, endSpeedMps, expectedMps) => {
  const totals = addSegment(EMPTY_TOTALS, createReading(0, 0, startSpeedMps), createReading(1, 14, endSpeedMps));

  expect(totals.topSpeedMps).toBe(expectedMps);
});

test.each([
  [{ distanceM: 1_000, drivingTimeMs: 50_000 }, 20],
  [EMPTY_TOTALS, 0],
])('averages %j to %i m/s', (totals, expectedMps) => {
  expect(getAverageSpeedMps(totals)).toBe(expectedMps);
});

test('never lowers a total', () => {
  const totals = { distanceM: 500, drivingTimeMs: 60_000, topSpeedMps: 15 };
  const reading = fc.tuple(fc.nat(4_000), fc.nat(50_000), fc.nat(70)).map((values) => createReading(...values));

  const property = fc.property(reading, reading, (start, end) => {
    const { distanceM, drivingTimeMs, topSpeedMps } = addSegment(totals, start, end);

    expect(distanceM).toBeGreaterThanOrEqual(500);
    expect(drivingTimeMs).toBeGreaterThanOrEqual(60_000);
    expect(topSpeedMps).toBeGreaterThanOrEqual(15);
  });

  fc.assert(property, { seed: 1 });
});
