import { range } from 'es-toolkit/math';

import { ALL_TRIGGERS, restartInBackground, startInBackground } from '../../support/dockMode';

function listEvents({ dockEvents }) {
  return dockEvents.store.getState().map(({ cause, outcome }) => `${cause}: ${outcome}`);
}

test('records a run with the newest event first', async () => {
  const { services, setPower, setCarBluetooth } = await startInBackground({ settings: ALL_TRIGGERS });

  await setPower(true);
  await setCarBluetooth(true);
  await setPower(false);
  await setCarBluetooth(false, 15_000);

  expect(listEvents(services)).toEqual([
    'triggerTimeout: ended',
    'bluetoothLoss: ending',
    'powerLoss: continued',
    'bluetooth: continued',
    'power: started',
  ]);
});

test.each([
  ['granted', 'openFailure: notified'],
  ['denied', 'openFailure: notNotified'],
])('with notifications %s records a blocked activity start as "%s"', async (notifications, expectedEvent) => {
  const { services, setPower } = await startInBackground({
    settings: ALL_TRIGGERS,
    permissions: { overlay: 'denied', notifications },
  });

  await setPower(true, 3_000);

  expect(listEvents(services)).toEqual([expectedEvent, 'power: started']);
});

test('keeps the last 20 of 25 events across a restart', async () => {
  const { platform } = await startInBackground({ settings: ALL_TRIGGERS });
  range(24).forEach((index) => platform.dockWatcher.setPowerConnected(index % 2 === 0));
  await jest.advanceTimersByTimeAsync(15_000);

  const { services } = await restartInBackground(platform);

  expect(listEvents(services)).toHaveLength(20);
  expect(listEvents(services)[0]).toBe('triggerTimeout: ended');
});
