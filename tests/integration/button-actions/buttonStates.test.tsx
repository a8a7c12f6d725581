import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { recordRenders } from '../../support/recordRenders';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressRow, selectMenuItem } from '../../support/userActions';

const TRACK = { title: 'Moonlight Sonata', artist: 'Beethoven', isPlaying: true };

async function renderNowPlaying() {
  const { platform } = await renderApp({
    buttons: [createButton({ type: 'nowPlaying' })],
    permissions: { notificationAccess: 'granted' },
  });
  await act(() => platform.mediaPlayers.updateSession('player.a', TRACK));
  return platform;
}

describe('a toggle button', () => {
  test.each([
    { type: 'mute', change: { isMuted: true } },
    { type: 'speaker', change: { isSpeakerOn: true } },
  ])('for $type is marked after the state changed elsewhere, also with a custom image', async ({ type, change }) => {
    const { platform } = await renderApp({
      buttons: [createButton({ type }, { image: { kind: 'icon', iconName: 'car' } })],
    });

    await act(() => platform.audioOutput.store.setState(change));

    expect(screen.getByRole('button', { selected: true })).toHaveStyle({ backgroundColor: '#0B4FC2' });
  });

  test('shows a change that happened while another app was in front', async () => {
    const { platform } = await renderApp({ buttons: [createButton({ type: 'mute' })] });
    await act(() => platform.appLifecycle.showOtherApp('Music'));
    platform.audioOutput.store.setState({ isMuted: true });

    await act(() => platform.appLifecycle.resumeApp());

    expect(screen.getByRole('button', { selected: true })).toHaveStyle({ backgroundColor: '#0B4FC2' });
  });

  test('stays unmarked if Android refuses the speaker change', async () => {
    const { platform } = await renderApp({ buttons: [createButton({ type: 'speaker' })] });
    await act(() => platform.audioOutput.store.setState({ isSpeakerLocked: true }));

    await pressButton('Speaker');

    expect(screen.getByRole('button', { name: 'Speaker' })).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });
});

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

  test('drops the title when the session ends', async () => {
    const platform = await renderNowPlaying();

    await act(() => platform.mediaPlayers.endSession('player.a'));

    expect(screen.getByRole('button', { name: 'Now playing' })).toBeOnTheScreen();
  });

  test('drops the title when notification access is withdrawn', async () => {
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

test.each([
  { title: 'Click sound', key: 'clickSound' },
  { title: 'Vibration', key: 'clickVibration' },
])('the Settings row "$title" switches $key on', async ({ title, key }) => {
  const { services } = await renderApp({ settings: { [key]: false } });
  await selectMenuItem('Settings');

  await pressRow(title, 'switch');

  expect(services.settings.store.getState()[key]).toBe(true);
});
