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
