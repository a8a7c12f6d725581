import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { swipeDown } from '../../support/voiceActions';

test('shows that no recognizer is installed', async () => {
  const { platform } = await renderApp();
  platform.speechRecognizer.store.setState({ isInstalled: false });

  await swipeDown();

  expect(screen.getByRole('alert')).toHaveTextContent('Speech recognition not installed');
});

test('shows that the microphone was denied', async () => {
  const { platform } = await renderApp();
  platform.permissions.setDialogAnswer('microphone', 'denied');

  await swipeDown();

  expect(screen.getByRole('alert')).toHaveTextContent('Microphone access denied');
});

describe('offline without a pack', () => {
  async function swipeDownOffline() {
    const { platform } = await renderApp();
    platform.connectivity.store.setState({ isOnline: false });
    await swipeDown();
    return platform;
  }

  test('shows that a pack is needed', async () => {
    await swipeDownOffline();

    expect(screen.getByRole('alert')).toHaveTextContent('Offline: install offline speech pack');
  });

  test('stops listening', async () => {
    await swipeDownOffline();

    expect(screen.queryByRole('button', { name: 'Stop listening' })).not.toBeOnTheScreen();
  });

  test('downloads the pack from the notice once online', async () => {
    const platform = await swipeDownOffline();
    platform.connectivity.store.setState({ isOnline: true });

    await pressButton('Get pack');

    expect(platform.speechRecognizer.store.getState().offlineLocales).toEqual([expect.stringMatching(/^en-/)]);
  });

  test('shows that the download failed', async () => {
    await swipeDownOffline();

    await pressButton('Get pack');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t get the speech pack. Try again when you’re online.');
  });
});
