import { PERMISSION_NAMES } from '../../../src/platform/Permissions';
import { createButtons } from '../../support/createButton';
import { holdSpeed } from '../../support/driving';
import { createProPlatform, createWidget } from '../../support/pro';
import { startVoiceSession } from '../../support/startVoiceSession';

const ALL_PERMISSIONS = Object.fromEntries(PERMISSION_NAMES.map((name) => [name, 'granted']));

/** Has no trigger, because the foreground service keeps running to watch one. */
const SETTINGS = {
  unlockOnStart: true,
  dockingVolume: 0.9,
  resumeMusicOnDocking: true,
  pauseMusicOnLeaving: true,
  autoAnswer: true,
  smsReply: true,
  speedAlert: true,
  drivingLock: true,
};

const BUTTONS = [
  ...createButtons({ type: 'trip' }, { type: 'nowPlaying' }, { type: 'mute' }),
  createWidget(7, { slotIndex: 3 }),
];

async function exitWhileDriving(settings = {}) {
  const { platform, services } = await startVoiceSession({
    platform: await createProPlatform(BUTTONS),
    permissions: ALL_PERMISSIONS,
    settings: { ...SETTINGS, ...settings },
    buttons: BUTTONS,
  });
  services.dockMode.startDockMode();
  await holdSpeed(platform, 150, 4);
  await services.buttonActions.exitApp();
  await jest.advanceTimersByTimeAsync(0);
  return platform;
}

describe('Exit with every feature running', () => {
  test.each(['sensor', 'time', 'sun'])('leaves no timer in theme mode %s', async (themeMode) => {
    const platform = await exitWhileDriving({ themeMode });

    expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
  });

  test.each(['audioModeSource', 'audioOutput', 'lightSensor', 'mediaPlayers', 'smsMessenger', 'telephony'])(
    'leaves no listener on %s',
    async (capabilityName) => {
      const platform = await exitWhileDriving();

      expect(platform[capabilityName].getListenerCount()).toBe(0);
    },
  );

  test('stops every foreground service', async () => {
    const platform = await exitWhileDriving();

    expect(platform.dockWatcher.store.getState().options).toBeNull();
    expect(platform.locationSession.store.getState().notification).toBeNull();
    expect(platform.microphoneService.getNotification()).toBeNull();
  });

  test.each([
    ['location watch', (platform) => platform.locationSource.getWatchAccuracies().length > 0],
    ['microphone', (platform) => platform.speechRecognizer.isListening()],
    ['wake lock', (platform) => platform.dockWatcher.isWakeLockHeld()],
    ['widget host', (platform) => platform.widgetHost.isListening()],
    ['lock screen flag', (platform) => platform.keyguard.store.getState().isShownWhenLocked],
  ])('releases the %s', async (_resourceName, isInUse) => {
    const platform = await exitWhileDriving();

    expect(isInUse(platform)).toBe(false);
  });
});
