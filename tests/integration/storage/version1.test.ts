import { sortBy } from 'es-toolkit/array';

import { createVersion1Platform, listResources, VERSION_1_RESOURCES } from '../../support/databases';
import { startTestServices } from '../../support/startTestServices';
import { EXPECTED_BUTTONS, EXPECTED_COLORS, EXPECTED_SETTINGS } from '../../support/version1Setup';

/** Starts seconds after the fixture's last write, on the same docked phone. */
async function startWithFixture() {
  jest.setSystemTime(1_799_417_200_000);
  const platform = await createVersion1Platform();
  platform.dockWatcher.setPowerConnected(true);
  const app = await startTestServices({ platform, permissions: { sms: 'granted' } });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

test('reads a version 1 database without an error', async () => {
  const { platform } = await startWithFixture();

  expect(platform.monitor.capturedErrors).toEqual([]);
});

test('reads every button of a version 1 database', async () => {
  const { services } = await startWithFixture();

  expect(sortBy(services.buttons.store.getState().buttons, ['pageIndex', 'slotIndex'])).toEqual(EXPECTED_BUTTONS);
});

test.each([
  ['settings', EXPECTED_SETTINGS],
  ['colors', EXPECTED_COLORS],
  ['coarsePosition', { latitude: 52.5, longitude: 13.4 }],
  ['dockMode', { isActive: true }],
  ['pro', { entitlement: { productId: 'pro_unlock', purchaseToken: 'token', verifiedAtMs: 1_799_417_100_500 } }],
  ['trip', { totals: { distanceM: 1199.9992083594952, drivingTimeMs: 60_000, topSpeedMps: 20 } }],
])('restores the %s state from a version 1 database', async (serviceName, expectedState) => {
  const { services } = await startWithFixture();

  expect(services[serviceName].store.getState()).toMatchObject(expectedState);
});

test('restores the dock event log', async () => {
  const { services } = await startWithFixture();

  expect(services.dockEvents.store.getState().at(-1)).toEqual({
    id: 1,
    cause: 'power',
    outcome: 'started',
    timestampMs: 1_799_417_182_000,
  });
});

test('restores the chosen theme if automatic switching is off', async () => {
  const platform = await createVersion1Platform();
  await platform.sqlDriver.executeBatch([
    { sql: `UPDATE settings SET values_json = json_set(values_json, '$.themeMode', 'off')` },
  ]);

  const { services } = await startTestServices({ platform });

  expect(services.theme.store.getState().themeName).toBe('night');
});

test('restores the device cap', async () => {
  const platform = await createVersion1Platform();
  platform.deviceInfo.store.setState({ totalMemoryGib: 0.9 });

  const { services } = await startTestServices({ platform });

  expect(services.settings.getDeviceCap()).toEqual({ maxPageCount: 8, maxButtonsPerPage: 16 });
});

test('restores the answer to the location intro', async () => {
  const platform = await createVersion1Platform();

  const { services } = await startTestServices({ platform, permissions: { location: 'denied' } });

  expect(services.locationAccess.needsIntro()).toBe(false);
});

test('restores the record of pinned shortcuts without the home role', async () => {
  const platform = await createVersion1Platform();

  const { services } = await startTestServices({ platform, permissions: { homeRole: 'denied' } });

  expect(services.pinRecord.store.getState()).toEqual(['com.example.maps/work']);
});

test('restores the volume from before docking', async () => {
  const { platform, services } = await startWithFixture();
  await platform.audioOutput.setVolume(0.9);

  services.dockMode.endDockMode('exit');
  await jest.advanceTimersByTimeAsync(0);

  expect(await platform.audioOutput.getState()).toMatchObject({ volume: 0.5 });
});

test('restores the SMS reply limit', async () => {
  const { platform } = await startWithFixture();

  platform.smsMessenger.receiveMessage('+491713920012');
  platform.smsMessenger.receiveMessage('+491713920013');
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.smsMessenger.getSentMessages()).toMatchObject([{ phoneNumber: '+491713920013' }]);
});

test('restores the undo of the last import', async () => {
  const { services } = await startWithFixture();

  await services.backups.undoImport();

  expect(services.buttons.store.getState().buttons).toMatchObject([{ id: 'previous', action: { type: 'time' } }]);
});

test('keeps the images, widget ids and pins of a version 1 database', async () => {
  const { platform } = await startWithFixture();

  expect(await listResources(platform)).toEqual(VERSION_1_RESOURCES);
});
