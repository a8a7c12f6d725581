import * as fc from 'fast-check';

import { emitFixAfter, getPositionAt, startOnDock } from '../../support/driving';

function getQueries(platform) {
  return platform.placeLookup.store.getState().queries;
}

async function startWithFirstFix(serverState = {}) {
  const app = await startOnDock();
  app.platform.placeLookup.store.setState(serverState);
  await emitFixAfter(app.platform, 0, getPositionAt(0));
  return app;
}

test('requests the place on the first fix, with coordinates rounded to 3 decimals', async () => {
  const { platform } = await startOnDock();

  await emitFixAfter(platform, 0, { latitude: 52.520_49, longitude: -13.404_95 });

  expect(getQueries(platform)).toEqual([{ latitude: 52.52, longitude: -13.405, language: 'auto' }]);
});

test.each([
  { delayMs: 59_000, distanceM: 490, expectedCount: 1 },
  { delayMs: 60_000, distanceM: 200, expectedCount: 2 },
  { delayMs: 15_000, distanceM: 510, expectedCount: 2 },
])(
  'the request count is $expectedCount after $delayMs ms and $distanceM m',
  async ({ delayMs, distanceM, expectedCount }) => {
    const { platform } = await startWithFirstFix();

    await emitFixAfter(platform, delayMs, getPositionAt(distanceM));

    expect(getQueries(platform)).toHaveLength(expectedCount);
  },
);

test('sends no further request while parked after a successful lookup', async () => {
  const { platform } = await startWithFirstFix();

  await emitFixAfter(platform, 3_600_000, getPositionAt(20));

  expect(getQueries(platform)).toHaveLength(1);
});

test('retries after 60 s while parked after a failed lookup', async () => {
  const { platform } = await startWithFirstFix({ status: 'unavailable' });

  await emitFixAfter(platform, 59_000, getPositionAt(0));
  await emitFixAfter(platform, 1_000, getPositionAt(0));

  expect(getQueries(platform)).toHaveLength(2);
});

test('requests the place at once when its language changes', async () => {
  const { platform, services } = await startWithFirstFix();
  services.navigation.setScreenKind('setup');

  await services.settings.updateSettings({ placeLanguage: 'it' });

  expect(getQueries(platform).map(({ language }) => language)).toEqual(['auto', 'it']);
});

test.each([
  { delayMs: 119_000, expectedCount: 1 },
  { delayMs: 120_000, expectedCount: 2 },
])(
  'the request count is $expectedCount at $delayMs ms after a Retry-After of 120 s',
  async ({ delayMs, expectedCount }) => {
    const { platform } = await startWithFirstFix({ status: 'rateLimited' });

    await emitFixAfter(platform, delayMs, getPositionAt(3_000));

    expect(getQueries(platform)).toHaveLength(expectedCount);
  },
);

test('sends no position while another app is in front', async () => {
  const { platform, services } = await startOnDock();
  services.location.retainWatch();
  await services.apps.launchApp('com.example.calculator');

  await emitFixAfter(platform, 0, getPositionAt(0));

  expect(services.location.store.getState().reading).not.toBeNull();
  expect(getQueries(platform)).toEqual([]);
});

test('ends with the name of the last position, in whatever order the responses arrive', async () => {
  const towns = [
    { name: 'Berlin', latitude: 52.52, longitude: 13.4 },
    { name: 'Bremen', latitude: 53.08, longitude: 8.8 },
    { name: 'Paris', latitude: 48.86, longitude: 2.35 },
  ];
  const step = fc.record({ town: fc.constantFrom(...towns), delayMs: fc.nat(3_000), latencyMs: fc.nat(7_999) });

  const property = fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
    const { platform, services } = await startOnDock();
    for (const { town, delayMs, latencyMs } of steps) {
      platform.placeLookup.store.setState({ latencyMs });
      await emitFixAfter(platform, delayMs, town);
    }
    await jest.advanceTimersByTimeAsync(8_000);

    expect(services.place.store.getState()).toMatchObject({ townName: steps.at(-1).town.name, isStale: false });
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});
