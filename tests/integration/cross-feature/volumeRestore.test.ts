import { restartInBackground, startInBackground } from '../../support/dockMode';

/** With no trigger switched on, the end of this run also stops the foreground service. */
async function startManualRun() {
  const { platform, services } = await startInBackground({ settings: { dockingVolume: 0.9 } });
  services.dockMode.startDockMode();
  await jest.advanceTimersByTimeAsync(0);
  return { platform, services, isServiceRunning: () => platform.dockWatcher.store.getState().options !== null };
}

test('the foreground service runs until the volume is restored', async () => {
  const { platform, isServiceRunning } = await startManualRun();
  jest.spyOn(platform.audioOutput, 'setVolume').mockReturnValue(new Promise(() => {}));

  platform.dockWatcher.pressStop();
  await jest.advanceTimersByTimeAsync(0);

  expect(isServiceRunning()).toBe(true);
});

test('the foreground service stops even if the volume cannot be restored', async () => {
  const { platform, isServiceRunning } = await startManualRun();
  jest.spyOn(platform.audioOutput, 'setVolume').mockRejectedValue(new Error('setVolume failed'));

  platform.dockWatcher.pressStop();
  await jest.advanceTimersByTimeAsync(0);

  expect(isServiceRunning()).toBe(false);
});

test('a run that starts while the volume is restored keeps the foreground service', async () => {
  const { platform, services, isServiceRunning } = await startManualRun();

  platform.dockWatcher.pressStop();
  services.dockMode.startDockMode();
  await jest.advanceTimersByTimeAsync(0);

  expect(isServiceRunning()).toBe(true);
});

test('the foreground service runs until the volume is restored after a process restart', async () => {
  const { platform } = await restartInBackground((await startManualRun()).platform);
  const setVolume = jest.spyOn(platform.audioOutput, 'setVolume').mockReturnValue(new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(setVolume).toHaveBeenCalledWith(0.5);
  expect(platform.dockWatcher.store.getState().options).not.toBeNull();
});
