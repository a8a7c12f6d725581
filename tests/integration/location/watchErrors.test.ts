import { emitFixAfter, startOnDock } from '../../support/driving';

let platform;
let services;

beforeEach(async () => {
  ({ platform, services } = await startOnDock());
  platform.locationSource.failWatches(new Error('Play services are updating'));
});

test('receives fixes again 5 s after a watch error', async () => {
  await emitFixAfter(platform, 5_000, { speedMps: 10 });

  expect(services.location.store.getState().reading).toMatchObject({ speedMps: 10 });
});

test('reports only the first of consecutive watch errors', async () => {
  await jest.advanceTimersByTimeAsync(5_000);

  platform.locationSource.failWatches(new Error('Play services are still updating'));

  expect(platform.monitor.capturedErrors).toEqual([new Error('Play services are updating')]);
});

test('reports a watch error that follows a fix', async () => {
  await emitFixAfter(platform, 5_000, {});

  platform.locationSource.failWatches(new Error('Play services have stopped'));

  expect(platform.monitor.capturedErrors).toHaveLength(2);
});

test('does not retry a watch that is no longer needed', async () => {
  services.navigation.setScreenKind('setup');

  await jest.advanceTimersByTimeAsync(5_000);

  expect(platform.locationSource.getWatchAccuracies()).toEqual([]);
});
