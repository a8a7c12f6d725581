import * as fc from 'fast-check';

import { createReading } from './Reading';

const FIX = {
  latitude: 52.52,
  longitude: 13.4,
  accuracyM: 5,
  speedMps: 10,
  headingDeg: 90,
  ellipsoidAltitudeM: 73.5,
  mslAltitudeM: null,
  timestampMs: 0,
};

test.each([null, NaN, -0.1, 150.1, Infinity])('treats a speed of %p as unknown', (speedMps) => {
  expect(createReading({ ...FIX, speedMps }).speedMps).toBeNull();
});

test.each([0, 150])('keeps a speed of %p m/s', (speedMps) => {
  expect(createReading({ ...FIX, speedMps }).speedMps).toBe(speedMps);
});

test.each([null, NaN, -1, 361])('treats a heading of %p as unknown', (headingDeg) => {
  expect(createReading({ ...FIX, headingDeg }).headingDeg).toBeNull();
});

test.each([null, NaN])('treats an altitude of %p as unknown', (ellipsoidAltitudeM) => {
  expect(createReading({ ...FIX, ellipsoidAltitudeM }).altitudeM).toBeNull();
});

test('converts an ellipsoid altitude of 73.5 m in Berlin to 34 m above sea level', () => {
  expect(createReading(FIX).altitudeM).toBeCloseTo(34, 0);
});

test('prefers the sea-level altitude of the fix, even if it is 0', () => {
  expect(createReading({ ...FIX, mslAltitudeM: 0 }).altitudeM).toBe(0);
});

test.each([{ latitude: NaN }, { latitude: 90.1 }, { longitude: -180.1 }])('rejects a fix with %p', (coordinates) => {
  expect(createReading({ ...FIX, ...coordinates })).toBeNull();
});

test('yields only finite numbers and nulls for any fix', () => {
  const value = fc.option(fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -Infinity)));
  const values = {
    accuracyM: value,
    speedMps: value,
    headingDeg: value,
    ellipsoidAltitudeM: value,
    mslAltitudeM: value,
  };

  fc.assert(
    fc.property(fc.record(values), (fixValues) => {
      const knownValues = Object.values(createReading({ ...FIX, ...fixValues })).filter((result) => result !== null);

      expect(knownValues.every(Number.isFinite)).toBe(true);
    }),
    { seed: 1 },
  );
});
