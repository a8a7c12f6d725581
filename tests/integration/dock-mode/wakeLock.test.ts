import { ALL_TRIGGERS, startInBackground } from '../../support/dockMode';

const settings = ALL_TRIGGERS;

test.each([
  [17_999, true],
  [18_000, false],
])('%i ms after the last trigger is lost, isWakeLockHeld is %s', async (durationMs, expectedIsHeld) => {
  const { platform, setPower } = await startInBackground({ settings });
  await setPower(true, 60_000);

  await setPower(false, durationMs);

  expect(platform.dockWatcher.isWakeLockHeld()).toBe(expectedIsHeld);
});

test('releases the wake lock when the trigger returns', async () => {
  const { platform, setPower } = await startInBackground({ settings });
  await setPower(true, 60_000);
  await setPower(false, 3_000);

  await setPower(true);

  expect(platform.dockWatcher.isWakeLockHeld()).toBe(false);
});

test('holds the wake lock until the music resumes after a Bluetooth start', async () => {
  const { platform, setCarBluetooth } = await startInBackground({
    settings: { ...settings, resumeMusicOnDocking: true },
  });

  await setCarBluetooth(true, 4_000);

  expect(platform.dockWatcher.isWakeLockHeld()).toBe(true);
});

test('holds the wake lock until a blocked activity start is detected', async () => {
  const { platform, setPower } = await startInBackground({ settings, permissions: { overlay: 'denied' } });

  await setPower(true, 3_000);

  expect(platform.dockWatcher.isWakeLockHeld()).toBe(true);
});

test('holds the wake lock until a ringing call is answered', async () => {
  const { platform, setPower } = await startInBackground({
    settings: { ...settings, autoAnswer: true, autoAnswerDelaySec: 10 },
    permissions: { answerCalls: 'granted' },
  });
  await setPower(true, 60_000);

  platform.telephony.receiveCall();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(platform.dockWatcher.isWakeLockHeld()).toBe(true);
});
