import { emitFixAfter, startOnDock } from '../../support/driving';

const BERLIN = { latitude: 52.52, longitude: 13.4 };
const PARIS = { latitude: 48.86, longitude: 2.35 };
const AACHEN = { latitude: 50.776, longitude: 6.084 };
const GIBSON_DESERT = { latitude: -25, longitude: 125 };
const NORTH_SEA = { latitude: 56, longitude: 3 };

let platform;
let placeStore;

beforeEach(async () => {
  const app = await startOnDock({ settings: { placeLanguage: 'en' } });
  platform = app.platform;
  placeStore = app.services.place.store;
});

describe('after a response for Berlin', () => {
  beforeEach(() => emitFixAfter(platform, 0, BERLIN));

  test.each(['rateLimited', 'unavailable'])('keeps the name as stale if the server is %s', async (status) => {
    platform.placeLookup.store.setState({ status });

    await emitFixAfter(platform, 1_000, PARIS);

    expect(placeStore.getState()).toMatchObject({ townName: 'Berlin', isStale: true });
  });

  test.each([
    { latencyMs: 7_999, expectedState: { townName: 'Paris', isStale: false } },
    { latencyMs: 8_001, expectedState: { townName: 'Berlin', isStale: true } },
  ])('has $expectedState after a response that takes $latencyMs ms', async ({ latencyMs, expectedState }) => {
    platform.placeLookup.store.setState({ latencyMs });

    await emitFixAfter(platform, 1_000, PARIS);
    await jest.advanceTimersByTimeAsync(latencyMs);

    expect(placeStore.getState()).toMatchObject(expectedState);
  });

  test('clears the stale flag with the next response', async () => {
    platform.connectivity.store.setState({ isOnline: false });
    await emitFixAfter(platform, 1_000, PARIS);
    platform.connectivity.store.setState({ isOnline: true });

    await emitFixAfter(platform, 60_000, PARIS);

    expect(placeStore.getState()).toMatchObject({ townName: 'Paris', isStale: false });
  });

  test('ignores the timeout of a request once a newer one has succeeded', async () => {
    platform.placeLookup.store.setState({ latencyMs: 20_000 });
    await emitFixAfter(platform, 1_000, AACHEN);
    platform.placeLookup.store.setState({ latencyMs: 0 });
    await emitFixAfter(platform, 1_000, PARIS);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(placeStore.getState()).toMatchObject({ townName: 'Paris', isStale: false });
  });

  test('names the country where no town is near', async () => {
    await emitFixAfter(platform, 1_000, GIBSON_DESERT);

    expect(placeStore.getState()).toMatchObject({ townName: null, countryName: 'Australia', isStale: false });
  });

  test('keeps the last country as stale on the open sea', async () => {
    await emitFixAfter(platform, 1_000, NORTH_SEA);

    expect(placeStore.getState()).toMatchObject({ townName: null, countryName: 'Germany', isStale: true });
  });
});

describe('offline from the start', () => {
  beforeEach(() => platform.connectivity.store.setState({ isOnline: false }));

  test('names the country from the bundled map', async () => {
    await emitFixAfter(platform, 0, PARIS);

    expect(placeStore.getState()).toMatchObject({ countryName: 'France', isStale: false });
  });

  test('names nothing near a border', async () => {
    await emitFixAfter(platform, 0, AACHEN);

    expect(placeStore.getState()).toMatchObject({ townName: null, countryName: null });
  });

  test('keeps the last country as stale near a border', async () => {
    await emitFixAfter(platform, 0, BERLIN);

    await emitFixAfter(platform, 1_000, AACHEN);

    expect(placeStore.getState()).toMatchObject({ countryName: 'Germany', isStale: true });
  });
});
