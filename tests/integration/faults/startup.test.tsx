import { screen } from '@testing-library/react-native';

import { createServices } from '../../../src/services/createServices';
import { startServices } from '../../../src/services/startServices';
import { createTestPlatform } from '../../support/createTestPlatform';
import { createCorruptDatabase, createVersion1Platform, limitDatabaseSize } from '../../support/databases';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

describe('a database from a newer version', () => {
  async function createNewerPlatform(databaseBytes?: Uint8Array) {
    const platform = await createVersion1Platform(databaseBytes);
    await platform.sqlDriver.executeBatch([{ sql: 'PRAGMA user_version = 1000' }]);
    return platform;
  }

  test('asks for an update', async () => {
    await renderApp({ platform: await createNewerPlatform() });

    expect(screen.getByRole('heading', { name: 'Update Car Dock' })).toBeOnTheScreen();
  });

  test('is not written to, even on a second attempt', async () => {
    const platform = await createNewerPlatform();
    const executeBatch = jest.spyOn(platform.sqlDriver, 'executeBatch');
    await renderApp({ platform });

    await pressButton('Try again');

    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('is not quarantined, even if it looks corrupt', async () => {
    const platform = await createNewerPlatform(createCorruptDatabase('buttonIndex'));

    await renderApp({ platform });

    expect(await platform.sqlDriver.countQuarantinedDatabases()).toBe(0);
  });
});

test('a first start on a full disk names the cause', async () => {
  const platform = await createTestPlatform();
  await limitDatabaseSize(platform);

  await renderApp({ platform });

  expect(screen.getByRole('heading', { name: 'The phone’s storage is full' })).toBeOnTheScreen();
});

test('"Try again" repeats a quarantine that failed', async () => {
  const platform = await createVersion1Platform(createCorruptDatabase('header'));
  jest.spyOn(platform.sqlDriver, 'quarantineDatabase').mockRejectedValueOnce(new Error('rename failed'));
  await renderApp({ platform });

  await pressButton('Try again');

  expect(screen.getByText('Your saved setup was damaged')).toBeOnTheScreen();
});

describe('a method that does not settle during the start', () => {
  /** The first call of the method stays pending until `settleCall`. */
  async function startWithPendingCall(capability, method) {
    const platform = await createTestPlatform();
    const { promise, resolve } = Promise.withResolvers();
    const originalMethod = platform[capability][method];
    jest
      .spyOn(platform[capability], method)
      .mockImplementationOnce((argument) => promise.then(() => originalMethod(argument)));
    const services = createServices(platform);
    void startServices(services);

    async function settleCall() {
      resolve();
      await jest.advanceTimersByTimeAsync(0);
    }
    return { services, settleCall, getStatus: () => services.startupStore.getState().status };
  }

  test.each([
    ['permissions', 'getStatus', 2_000, 'ready'],
    ['sqlDriver', 'executeQuery', 9_999, 'starting'],
    ['sqlDriver', 'executeQuery', 10_000, 'failed'],
    ['sqlDriver', 'executeBatch', 10_000, 'failed'],
    ['imageStore', 'listImageIds', 0, 'ready'],
    ['lightSensor', 'isAvailable', 2_000, 'ready'],
    ['widgetHost', 'listWidgetIds', 0, 'ready'],
  ])('%s.%s: after %i ms the status is %s', async (capability, method, elapsedMs, expectedStatus) => {
    const { getStatus } = await startWithPendingCall(capability, method);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getStatus()).toBe(expectedStatus);
  });

  test('a late result completes the start', async () => {
    const { settleCall, getStatus } = await startWithPendingCall('sqlDriver', 'executeQuery');
    await jest.advanceTimersByTimeAsync(10_000);

    await settleCall();

    expect(getStatus()).toBe('ready');
  });

  test('a second attempt before the late result starts no service twice', async () => {
    const { services, settleCall } = await startWithPendingCall('sqlDriver', 'executeQuery');
    const startService = jest.spyOn(services.dockMode, 'startService');
    await jest.advanceTimersByTimeAsync(10_000);

    void startServices(services);
    await settleCall();

    expect(startService).toHaveBeenCalledTimes(1);
  });
});
