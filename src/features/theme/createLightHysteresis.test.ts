import * as fc from 'fast-check';

import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';

import { createLightHysteresis } from './createLightHysteresis';

type LightPeriod = readonly [illuminanceLux: number, durationSec: number];

/** Sends one event at the start of each period, with a threshold of 20 lux, and returns the reported themes. */
function replayLight(periods: readonly LightPeriod[]) {
  const themeNames: string[] = [];
  const hysteresis = createLightHysteresis({
    scheduler: createFakeScheduler(),
    luxThreshold: 20,
    wasPausedAtNight: false,
    onThemeChange: (themeName) => themeNames.push(themeName),
  });
  for (const [illuminanceLux, durationSec] of periods) {
    hysteresis.handleIlluminance(illuminanceLux);
    jest.advanceTimersByTime(durationSec * 1000);
  }
  hysteresis.cancelPendingChange();
  return themeNames;
}

/** The reference model: it samples the light each second and looks at the last 10 samples. */
function calculateExpectedThemes(periods: readonly LightPeriod[]) {
  const samples = periods.flatMap(([illuminanceLux, durationSec]) => Array(durationSec).fill(illuminanceLux));
  const themeNames = [samples[0] < 20 ? 'night' : 'day'];
  for (let endIndex = 10; endIndex <= samples.length; endIndex++) {
    const lastSamples = samples.slice(endIndex - 10, endIndex);
    if (themeNames.at(-1) === 'day' && Math.max(...lastSamples) < 20) {
      themeNames.push('night');
    } else if (themeNames.at(-1) === 'night' && Math.min(...lastSamples) > 30) {
      themeNames.push('day');
    }
  }
  return themeNames;
}

test.each([
  [19, 'night'],
  [20, 'day'],
])('applies a first reading of %d lux at once as %s', (illuminanceLux, expectedTheme) => {
  expect(replayLight([[illuminanceLux, 0]])).toEqual([expectedTheme]);
});

test.each([
  { startLux: 500, lux: 5, durationSec: 9, expectedThemes: ['day'] },
  { startLux: 500, lux: 5, durationSec: 10, expectedThemes: ['day', 'night'] },
  { startLux: 500, lux: 20, durationSec: 60, expectedThemes: ['day'] },
  { startLux: 5, lux: 25, durationSec: 60, expectedThemes: ['night'] },
  { startLux: 5, lux: 30, durationSec: 60, expectedThemes: ['night'] },
  { startLux: 5, lux: 31, durationSec: 9, expectedThemes: ['night'] },
  { startLux: 5, lux: 31, durationSec: 10, expectedThemes: ['night', 'day'] },
])('after $startLux lux, $lux lux for $durationSec s gives $expectedThemes', (row) => {
  const themeNames = replayLight([
    [row.startLux, 0],
    [row.lux, row.durationSec],
  ]);

  expect(themeNames).toEqual(row.expectedThemes);
});

test('changes exactly when the light has been past the threshold for the last 10 s, for any sequence', () => {
  const period = fc.tuple(fc.constantFrom(0, 5, 19, 20, 25, 30, 31, 5000), fc.integer({ min: 1, max: 12 }));

  fc.assert(
    fc.property(fc.array(period, { minLength: 1, maxLength: 30, size: 'max' }), (periods) => {
      expect(replayLight(periods)).toEqual(calculateExpectedThemes(periods));
    }),
    { seed: 9, numRuns: 300 },
  );
});
