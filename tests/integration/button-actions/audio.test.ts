import { startTestServices } from '../../support/startTestServices';

import { startWithButton } from './startWithButton';

test.each([
  { type: 'volumeUp', expected: 0.4 },
  { type: 'volumeDown', expected: 0.2 },
  { type: 'mute', expected: 0 },
])('$type changes a volume of 0.3 to $expected', async ({ type, expected }) => {
  const { services, pressButton } = await startWithButton({ type });
  await services.audio.setVolume(0.3);

  await pressButton();

  expect(await services.audio.getVolume()).toBe(expected);
});

test('the mute button restores the volume of a phone that was muted elsewhere', async () => {
  const { platform, services, pressButton } = await startWithButton({ type: 'mute' });
  platform.audioOutput.store.setState({ volumeIndex: 7, isMuted: true });

  await pressButton();

  expect(await services.audio.getVolume()).toBe(0.7);
});

test('the mute button makes a volume of 0 audible', async () => {
  const { platform, services, pressButton } = await startWithButton({ type: 'mute' });
  platform.audioOutput.store.setState({ volumeIndex: 0 });

  await pressButton();

  expect(await services.audio.getVolume()).toBe(0.1);
});

test('a failed volume change shows a notice', async () => {
  const { platform, pressButton, getNoticeCode } = await startWithButton({ type: 'volumeUp' });
  jest.spyOn(platform.audioOutput, 'adjustVolume').mockRejectedValue(new Error('SecurityException'));

  await pressButton();

  expect(getNoticeCode()).toBe('actionFailed');
});

describe('a speaker change', () => {
  test('shows a notice if Android refuses it', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton({ type: 'speaker' });
    platform.audioOutput.store.setState({ isSpeakerLocked: true });

    await pressButton();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getNoticeCode()).toBe('speakerRefused');
  });

  test('shows a notice if Android reverts it', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton({ type: 'speaker' });

    await pressButton();
    platform.audioOutput.store.setState({ isSpeakerOn: false });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getNoticeCode()).toBe('speakerRefused');
  });

  test('shows no notice if Android applies it with a delay', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton({ type: 'speaker' });
    platform.audioOutput.store.setState({ isSpeakerLocked: true });

    await pressButton();
    await jest.advanceTimersByTimeAsync(900);
    platform.audioOutput.store.setState({ isSpeakerOn: true });
    await jest.advanceTimersByTimeAsync(100);

    expect(getNoticeCode()).toBeUndefined();
  });

  test('shows no notice if the user switches back at once', async () => {
    const { services } = await startTestServices();

    await services.audio.toggleSpeaker();
    await services.audio.toggleSpeaker();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(services.notices.store.getState().notice).toBeNull();
  });
});
