import { createButton } from '../../support/createButton';

import { startWithButton } from './startWithButton';

async function pressTwice(pressButton, intervalMs) {
  await pressButton();
  await jest.advanceTimersByTimeAsync(intervalMs);
  await pressButton();
}

describe('two presses within 400 ms', () => {
  test.each([
    { type: 'mute', expected: { isMuted: true } },
    { type: 'speaker', expected: { isSpeakerOn: true } },
  ])('toggle $type once', async ({ type, expected }) => {
    const { platform, pressButton } = await startWithButton({ type });

    await pressTwice(pressButton, 399);

    expect(platform.audioOutput.store.getState()).toMatchObject(expected);
  });

  test.each(['playPause', 'nowPlaying'])('on %s send one media key', async (type) => {
    const { platform, pressButton } = await startWithButton({ type });

    await pressTwice(pressButton, 399);

    expect(platform.mediaPlayers.store.getState().sentKeys).toEqual(['playPause']);
  });

  test('dial once', async () => {
    const { platform, pressButton } = await startWithButton(
      { type: 'dial', name: 'Office', phoneNumber: '030 23125000' },
      { permissions: { placeCalls: 'granted' } },
    );

    await pressTwice(pressButton, 399);

    expect(platform.dialer.getPlacedCalls()).toHaveLength(1);
  });

  test('raise the volume twice', async () => {
    const { platform, pressButton } = await startWithButton({ type: 'volumeUp' });
    platform.audioOutput.store.setState({ volumeIndex: 3 });

    await pressTwice(pressButton, 50);

    expect(platform.audioOutput.store.getState().volumeIndex).toBe(5);
  });

  test('both count if they are on different buttons', async () => {
    const { platform, services, pressButton } = await startWithButton({ type: 'mute' });

    await pressButton();
    await services.buttonActions.pressButton(createButton({ type: 'speaker' }));

    expect(platform.audioOutput.store.getState()).toMatchObject({ isMuted: true, isSpeakerOn: true });
  });
});

test('a second press after 400 ms toggles back', async () => {
  const { platform, pressButton } = await startWithButton({ type: 'mute' });

  await pressTwice(pressButton, 400);

  expect(platform.audioOutput.store.getState().isMuted).toBe(false);
});

describe('press feedback', () => {
  test.each([
    { clickSound: false, clickVibration: false, expected: { clickCount: 0, vibrationCount: 0 } },
    { clickSound: true, clickVibration: false, expected: { clickCount: 1, vibrationCount: 0 } },
    { clickSound: false, clickVibration: true, expected: { clickCount: 0, vibrationCount: 1 } },
  ])('follows clickSound $clickSound and clickVibration $clickVibration', async ({ expected, ...settings }) => {
    const { platform, pressButton } = await startWithButton({ type: 'nextTrack' }, { settings });

    await pressButton();

    expect(platform.pressFeedback.store.getState()).toEqual(expected);
  });

  test('does not stop the action when it fails', async () => {
    const { platform, pressButton } = await startWithButton({ type: 'nextTrack' }, { settings: { clickSound: true } });
    jest.spyOn(platform.pressFeedback, 'playClick').mockRejectedValue(new Error('Audio service unavailable'));

    await pressButton();

    expect(platform.mediaPlayers.store.getState().sentKeys).toEqual(['next']);
  });
});

describe('the voice command button', () => {
  test("starts the phone's voice assistant", async () => {
    const { platform, pressButton } = await startWithButton({ type: 'voiceCommand' });

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Voice assistant');
  });

  test('says when none is installed', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton({ type: 'voiceCommand' });
    platform.intentLauncher.store.setState({ hasVoiceAssistant: false });

    await pressButton();

    expect(getNoticeCode()).toBe('voiceCommandMissing');
  });
});

describe('an exit listener', () => {
  test('runs while the app is still in front', async () => {
    const { platform, services, pressButton } = await startWithButton({ type: 'exit' });
    const listener = jest.fn(platform.appLifecycle.isForeground);
    services.buttonActions.addExitListener(listener);

    await pressButton();

    expect(listener).toHaveReturnedWith(true);
  });

  test('cannot prevent the exit by failing', async () => {
    const { platform, services, pressButton } = await startWithButton({ type: 'exit' });
    services.buttonActions.addExitListener(() => Promise.reject(new Error('Service unavailable')));

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Previous app');
  });
});
