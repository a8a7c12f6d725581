import { ALL_TRIGGERS, startInBackground } from '../../support/dockMode';

import { dockOnPower } from './dockOnPower';

const settings = ALL_TRIGGERS;

function getWatchOptions(platform) {
  return platform.dockWatcher.store.getState().options;
}

describe('the foreground service', () => {
  test('does not run with only the app start trigger on', async () => {
    const { platform } = await startInBackground({ settings: { triggerOnStart: true } });

    expect(getWatchOptions(platform)).toBeNull();
  });

  test('stops when a manual run ends', async () => {
    const { platform, services } = await startInBackground();
    services.dockMode.startDockMode();

    services.dockMode.endDockMode('manualStop');
    await jest.advanceTimersByTimeAsync(0);

    expect(getWatchOptions(platform)).toBeNull();
  });

  test('starts again on a resume after the phone has stopped it', async () => {
    const { platform } = await startInBackground({ settings });
    platform.dockWatcher.store.setState({ options: null });

    platform.appLifecycle.resumeApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(getWatchOptions(platform)).toMatchObject({ title: 'Waiting for the car', stopLabel: null });
  });

  test('does not watch Bluetooth without the permission', async () => {
    const { platform } = await startInBackground({ settings, permissions: { bluetooth: 'denied' } });

    expect(getWatchOptions(platform).watchesBluetooth).toBe(false);
  });
});

describe('the ongoing notification', () => {
  test.each([
    [{}, 'granted', 'Tap to open Car Dock.'],
    [{ autoAnswer: true }, 'granted', 'Calls are answered automatically.'],
    [{ smsReply: true }, 'granted', 'SMS messages are answered automatically.'],
    [{ autoAnswer: true, smsReply: true }, 'granted', 'Calls and SMS messages are answered automatically.'],
    [{ autoAnswer: true, smsReply: true }, 'denied', 'Tap to open Car Dock.'],
  ])('with %j and the permissions %s has the body "%s"', async (responseSettings, status, body) => {
    const { platform, setPower } = await startInBackground({
      settings: { ...settings, ...responseSettings },
      permissions: { answerCalls: status, sms: status },
    });

    await setPower(true);

    expect(getWatchOptions(platform)).toMatchObject({ title: 'Dock mode is on', body, stopLabel: 'Stop' });
  });

  test('follows the interface language', async () => {
    const { platform, services } = await startInBackground({ settings });

    await services.settings.updateSettings({ language: 'de' });

    expect(getWatchOptions(platform).title).toBe('Warten auf das Auto');
  });
});

describe('the notification that opens the Dock', () => {
  async function dockWithOverlayStatus(overlay) {
    const app = await dockOnPower({ permissions: { overlay } }, 3_000);
    return { ...app, getOpenPrompt: () => app.platform.dockWatcher.store.getState().openPrompt };
  }

  test('appears when Android blocks the activity start', async () => {
    const { getOpenPrompt } = await dockWithOverlayStatus('denied');

    expect(getOpenPrompt()).toMatchObject({ title: 'Dock mode has started', body: 'Tap to open Car Dock.' });
  });

  test('does not appear when the Dock opens by itself', async () => {
    const { getOpenPrompt } = await dockWithOverlayStatus('granted');

    expect(getOpenPrompt()).toBeNull();
  });

  test('disappears when the app resumes', async () => {
    const { platform, getOpenPrompt } = await dockWithOverlayStatus('denied');

    platform.appLifecycle.resumeApp();

    expect(getOpenPrompt()).toBeNull();
  });

  test('disappears when dock mode ends', async () => {
    const { setPower, getOpenPrompt } = await dockWithOverlayStatus('denied');

    await setPower(false, 15_000);

    expect(getOpenPrompt()).toBeNull();
  });
});
