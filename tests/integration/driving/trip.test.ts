import { createButton } from '../../support/createButton';
import { emitFixAfter, getPositionAt, startOnDock } from '../../support/driving';
import { createRestartedPlatform } from '../../support/startTestServices';

let platform;
let services;

function driveTo(distanceM: number, fix = {}) {
  return emitFixAfter(platform, 5_000, { ...getPositionAt(distanceM), speedMps: 20, ...fix });
}

function getDistanceM() {
  return Math.round(services.trip.store.getState().totals.distanceM);
}

async function restartApp() {
  ({ platform, services } = await startOnDock({ platform: createRestartedPlatform(platform) }));
}

test.each([
  ['without a trip button', []],
  ['with a trip button on a hidden page', [createButton({ type: 'trip' }, { pageIndex: 3 })]],
])('records nothing %s', async (_description, buttons) => {
  ({ platform, services } = await startOnDock({ buttons }));

  await driveTo(0);
  await driveTo(100);

  expect(getDistanceM()).toBe(0);
});

describe('after 100 m', () => {
  beforeEach(async () => {
    ({ platform, services } = await startOnDock({ buttons: [createButton({ type: 'trip' })] }));
    await driveTo(0);
    await driveTo(100);
  });

  test('adds the straight line through a tunnel', async () => {
    await jest.advanceTimersByTimeAsync(100_000);

    await driveTo(2_100);

    expect(getDistanceM()).toBe(2_100);
  });

  test.each([{ speedMps: null }, { accuracyM: 300 }])('skips a fix with %j', async (fix) => {
    await driveTo(-300, fix);

    await driveTo(300);

    expect(getDistanceM()).toBe(300);
  });

  test('adds nothing between two location watches', async () => {
    services.navigation.setScreenKind('setup');
    services.navigation.setScreenKind('dock');

    await driveTo(500);
    await driveTo(600);

    expect(getDistanceM()).toBe(200);
  });

  test('survives a restart 15 s later', async () => {
    await jest.advanceTimersByTimeAsync(15_000);

    await restartApp();

    expect(getDistanceM()).toBe(100);
  });

  test('stores the totals, and no position, as soon as the watch stops', async () => {
    services.navigation.setScreenKind('setup');
    await jest.advanceTimersByTimeAsync(0);

    const [row] = await platform.sqlDriver.executeQuery({
      sql: "SELECT value_json FROM device_values WHERE key = 'tripTotals'",
    });

    expect(JSON.parse(row.value_json)).toEqual({
      distanceM: expect.closeTo(100),
      drivingTimeMs: 5_000,
      topSpeedMps: 20,
    });
  });

  test('does not write unchanged totals when the watch stops', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    const executeBatch = jest.spyOn(platform.sqlDriver, 'executeBatch');

    services.navigation.setScreenKind('setup');
    await jest.advanceTimersByTimeAsync(0);

    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('stays reset after a restart', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    await services.trip.resetTrip();

    await restartApp();

    expect(getDistanceM()).toBe(0);
  });

  test('keeps the totals if the reset cannot be saved', async () => {
    jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValue(new Error('disk full'));

    await services.trip.resetTrip();

    expect(getDistanceM()).toBe(100);
    expect(services.notices.store.getState().notice).toEqual({ code: 'saveFailed' });
  });
});
