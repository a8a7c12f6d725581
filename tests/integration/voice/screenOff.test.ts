import { startVoiceSession } from '../../support/startVoiceSession';

test.each([
  { screenOffMs: 599_999, expectedStatus: 'listening' },
  { screenOffMs: 600_000, expectedStatus: 'idle' },
])('is $expectedStatus after $screenOffMs ms with the screen off', async ({ screenOffMs, expectedStatus }) => {
  const { platform, getStatus } = await startVoiceSession();
  platform.dockWatcher.setScreenOn(false);

  await jest.advanceTimersByTimeAsync(screenOffMs);

  expect(getStatus()).toBe(expectedStatus);
});

test('keeps listening if the screen is switched on again', async () => {
  const { platform, getStatus } = await startVoiceSession();
  platform.dockWatcher.setScreenOn(false);
  platform.dockWatcher.setScreenOn(true);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getStatus()).toBe('listening');
});

test('keeps listening with the screen off while a trigger holds dock mode', async () => {
  const { platform, getStatus } = await startVoiceSession({ settings: { triggerOnPower: true } });
  platform.dockWatcher.store.setState({ isPowerConnected: true, isScreenOn: false });

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getStatus()).toBe('listening');
});
