import { startInBackground } from '../../support/dockMode';

function startWithUnlockOnStart(unlockOnStart) {
  return startInBackground({ settings: { triggerOnPower: true, unlockOnStart } });
}

test.each([
  [true, 'dismissible', 'unlocked'],
  [true, 'secured', 'secured'],
  [false, 'dismissible', 'dismissible'],
])('unlockOnStart = %s turns a %s lock into %s on resume', async (unlockOnStart, status, expectedStatus) => {
  const { platform } = await startWithUnlockOnStart(unlockOnStart);
  platform.keyguard.setStatus(status);

  platform.appLifecycle.resumeApp();

  expect(platform.keyguard.getStatus()).toBe(expectedStatus);
});

test.each([true, false])(
  'unlockOnStart = %s decides whether dock mode covers the lock screen',
  async (unlockOnStart) => {
    const { platform, setPower } = await startWithUnlockOnStart(unlockOnStart);

    await setPower(true);

    expect(platform.keyguard.store.getState().isShownWhenLocked).toBe(unlockOnStart);
  },
);

test('covers the lock screen before a trigger starts the activity', async () => {
  const { platform, setPower } = await startWithUnlockOnStart(true);
  const flagsAtStart = [];
  platform.appActivity.bringToFront = async () =>
    flagsAtStart.push(platform.keyguard.store.getState().isShownWhenLocked);

  await setPower(true);

  expect(flagsAtStart).toEqual([true]);
});

test('stops covering the lock screen when dock mode ends', async () => {
  const { platform, setPower } = await startWithUnlockOnStart(true);
  await setPower(true);

  await setPower(false, 15_000);

  expect(platform.keyguard.store.getState().isShownWhenLocked).toBe(false);
});
