import * as fc from 'fast-check';

import { INITIAL_ALERT_STATE, reduceAlertState } from './reduceAlertState';

const LIMIT = { speedAlertLimitKmh: 100, speedUnit: 'kmh' };

/** One letter a second: above the limit, near it, below the margin, or `U` for no reading. */
const SPEEDS_MPS = { A: 101 / 3.6, N: 96 / 3.6, B: 95 / 3.6 };

const driveArbitrary = fc
  .array(fc.tuple(fc.constantFrom('A', 'N', 'B', 'U'), fc.nat(12)))
  .map((runs) => runs.map(([letter, count]) => letter.repeat(count)).join(''));

function createReading(letter: string, index: number) {
  return letter === 'U' ? null : { speedMps: SPEEDS_MPS[letter], timestampMs: index * 1000 };
}

function reduceDrive(drive: string) {
  return [...drive].reduce(
    (state, letter, index) => reduceAlertState(state, createReading(letter, index), LIMIT),
    INITIAL_ALERT_STATE,
  );
}

test('warns exactly when the readings of the last 3 s are above the limit', () => {
  const property = fc.property(driveArbitrary, (drive) => {
    expect(reduceDrive(drive).isWarning).toBe(drive.endsWith('AAAA'));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('is armed exactly when 8 s below the margin have followed the last warning', () => {
  const property = fc.property(driveArbitrary, (drive) => {
    expect(reduceDrive(drive).isArmed).toBe(drive.lastIndexOf('BBBBBBBBB') >= drive.lastIndexOf('AAAA'));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
