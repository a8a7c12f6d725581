import { startInBackground } from '../../support/dockMode';

const settings = { triggerOnPower: true, dockingApp: { packageName: 'com.example.maps', name: 'Maps' } };

test.each([
  [999, null],
  [1_000, 'Maps'],
])('%i ms after the Dock has opened, the other app in front is %s', async (durationMs, expectedName) => {
  const { platform, setPower } = await startInBackground({ settings });

  await setPower(true, durationMs);

  expect(platform.appLifecycle.getOtherAppName()).toBe(expectedName);
});

test('does not open the app again when the user returns to the Dock', async () => {
  const { platform, setPower } = await startInBackground({ settings });
  await setPower(true, 60_000);

  platform.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(platform.appLifecycle.getOtherAppName()).toBeNull();
});

test('opens the app after the notification is tapped, where Android blocks a background start', async () => {
  const { platform, setPower } = await startInBackground({ settings, permissions: { overlay: 'denied' } });
  await setPower(true, 60_000);

  platform.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(platform.appLifecycle.getOtherAppName()).toBe('Maps');
});

describe('with the Dock over a lock that has a PIN', () => {
  async function dockLockedPhone() {
    const { platform, setPower } = await startInBackground({ settings: { ...settings, unlockOnStart: true } });
    platform.keyguard.setStatus('secured');
    await setPower(true, 60_000);
    return platform;
  }

  test('keeps the Dock in front', async () => {
    const platform = await dockLockedPhone();

    expect(platform.appLifecycle.getOtherAppName()).toBeNull();
  });

  test('opens the app after the unlock', async () => {
    const platform = await dockLockedPhone();

    platform.keyguard.setStatus('unlocked');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(platform.appLifecycle.getOtherAppName()).toBe('Maps');
  });
});
