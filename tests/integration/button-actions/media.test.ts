import { startWithButton } from './startWithButton';

const WITH_ACCESS = { permissions: { notificationAccess: 'granted' } };

describe('without notification access', () => {
  test.each([
    { type: 'playPause', expected: 'playPause' },
    { type: 'stopPlayback', expected: 'stop' },
    { type: 'nextTrack', expected: 'next' },
    { type: 'previousTrack', expected: 'previous' },
  ])('$type sends $expected as a system media event', async ({ type, expected }) => {
    const { platform, pressButton } = await startWithButton({ type });
    platform.mediaPlayers.updateSession('player.a', { isPlaying: true });
    const sendMediaKey = jest.spyOn(platform.mediaPlayers, 'sendMediaKey');

    await pressButton();

    expect(sendMediaKey.mock.calls).toEqual([[expected, null]]);
  });

  test('a key to which no player reacts shows no notice', async () => {
    const { pressButton, getNoticeCode } = await startWithButton({ type: 'playPause' });

    await pressButton();

    expect(getNoticeCode()).toBeUndefined();
  });

  test('the now-playing button offers to grant it', async () => {
    const { platform, services, pressButton } = await startWithButton({ type: 'nowPlaying' });

    await pressButton();
    services.notices.runNoticeAction();

    expect(platform.permissions.getRequestedNames()).toEqual(['notificationAccess']);
  });
});

describe('with notification access', () => {
  test('play/pause twice resumes the player that was playing, not another paused one', async () => {
    const { platform, pressButton } = await startWithButton({ type: 'playPause' }, WITH_ACCESS);
    platform.mediaPlayers.updateSession('player.b', { isPlaying: false });
    platform.mediaPlayers.updateSession('player.a', { isPlaying: true });

    await pressButton();
    await jest.advanceTimersByTimeAsync(400);
    await pressButton();

    expect(platform.mediaPlayers.store.getState().sentKeys).toEqual(['pause', 'play']);
    expect(platform.mediaPlayers.getPlayingPackageNames()).toEqual(['player.a']);
  });

  test.each([
    { type: 'nowPlaying', expected: 'pause' },
    { type: 'stopPlayback', expected: 'stop' },
    { type: 'nextTrack', expected: 'next' },
    { type: 'previousTrack', expected: 'previous' },
  ])('$type sends $expected to the playing player', async ({ type, expected }) => {
    const { platform, pressButton } = await startWithButton({ type }, WITH_ACCESS);
    platform.mediaPlayers.updateSession('player.b', { isPlaying: false });
    platform.mediaPlayers.updateSession('player.a', { isPlaying: true });
    const sendMediaKey = jest.spyOn(platform.mediaPlayers, 'sendMediaKey');

    await pressButton();

    expect(sendMediaKey.mock.calls).toEqual([[expected, 'player.a']]);
  });

  test('a key is still sent if the sessions cannot be read', async () => {
    const { platform, pressButton } = await startWithButton({ type: 'playPause' }, WITH_ACCESS);
    jest.spyOn(platform.mediaPlayers, 'listSessions').mockRejectedValue(new Error('DeadObjectException'));

    await pressButton();

    expect(platform.mediaPlayers.store.getState().sentKeys).toEqual(['playPause']);
  });
});
