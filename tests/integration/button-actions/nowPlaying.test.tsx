import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { recordRenders } from '../../support/recordRenders';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const TRACK = { title: 'Moonlight Sonata', artist: 'Beethoven', isPlaying: true };

async function renderNowPlaying() {
  const { platform } = await renderApp({
    buttons: [createButton({ type: 'nowPlaying' })],
    permissions: { notificationAccess: 'granted' },
  });
  await act(() => platform.mediaPlayers.updateSession('player.a', TRACK));
  return platform;
}

describe('the now-playing button', () => {
  test('shows the title, the artist and the play state', async () => {
    await renderNowPlaying();

    expect(screen.getByRole('button', { name: 'Moonlight Sonata Playing Beethoven Now playing' })).toBeOnTheScreen();
  });

  test('shows the pause that a press causes', async () => {
    await renderNowPlaying();

    await pressButton(/Moonlight Sonata/);

    expect(screen.getByLabelText('Paused')).toBeOnTheScreen();
  });

  test('clears the title when the session ends', async () => {
    const platform = await renderNowPlaying();

    await act(() => platform.mediaPlayers.endSession('player.a'));

    expect(screen.getByRole('button', { name: 'Now playing' })).toBeOnTheScreen();
  });

  test('clears the title when notification access is withdrawn', async () => {
    const platform = await renderNowPlaying();

    await act(() => platform.permissions.setStatus('notificationAccess', 'denied'));

    expect(screen.getByRole('button', { name: 'Now playing' })).toBeOnTheScreen();
  });

  test('renders nothing when the player only reports its position', async () => {
    const platform = await renderNowPlaying();
    const renders = recordRenders();

    await act(() => platform.mediaPlayers.updateSession('player.a', { updatedAtMs: 60_000 }));

    expect(renders.getViewRenderCount()).toBe(0);
  });
});
