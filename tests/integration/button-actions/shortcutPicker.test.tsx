import { fireEvent, screen } from '@testing-library/react-native';

import { PLAYLIST_INTENT_URI } from '../../../dev/fakes/createFakeIntentLauncher';
import { renderApp } from '../../support/renderApp';
import { getRow, pressButton, pressRow } from '../../support/userActions';

async function openShortcutList(homeRole = 'granted') {
  const { platform, services } = await renderApp({ permissions: { homeRole } });
  await pressButton('Empty button 1');
  await pressButton('Shortcut');
  return { platform, getStoredActions: () => services.buttons.store.getState().buttons.map(({ action }) => action) };
}

describe('the list', () => {
  test("finds a shortcut by its app's name", async () => {
    await openShortcutList();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'radio');

    expect(getRow('Traffic news')).toBeOnTheScreen();
    expect(screen.queryByText('Playlist')).not.toBeOnTheScreen();
  });

  test('explains why app shortcuts are missing without the home role', async () => {
    await openShortcutList('denied');

    expect(screen.getByText('Android shows most app shortcuts only to the home app.')).toBeOnTheScreen();
  });

  test('adds the app shortcuts once the home role is granted', async () => {
    await openShortcutList('denied');

    await pressButton('Use as home app');

    expect(getRow('Traffic news')).toBeOnTheScreen();
  });

  test('offers direct dial', async () => {
    await openShortcutList('denied');

    await pressRow('Direct dial');

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('assigns an app shortcut', async () => {
    const { getStoredActions } = await openShortcutList();

    await pressRow('Work');

    expect(getStoredActions()).toEqual([
      { type: 'appShortcut', name: 'Work', packageName: 'com.example.maps', shortcutId: 'work' },
    ]);
  });
});

describe('a provider', () => {
  test('creates a button that starts the returned intent', async () => {
    const { platform } = await openShortcutList();

    await pressRow('Playlist');
    await pressButton('Road trip');

    expect(platform.intentLauncher.getStartedIntents()).toMatchObject([{ intentUri: PLAYLIST_INTENT_URI }]);
  });

  test('gives its own name to a pinned shortcut without one', async () => {
    const { platform, getStoredActions } = await openShortcutList();
    const key = { packageName: 'com.example.music', shortcutId: 'mix' };
    platform.shortcutHost.store.setState({ providerResult: { kind: 'pinned', name: null, ...key } });

    await pressRow('Playlist');

    expect(getStoredActions()).toEqual([{ type: 'appShortcut', name: 'Playlist', ...key }]);
  });

  test.each([
    { phoneNumber: '+493023125000', expected: { type: 'dial', phoneNumber: '+493023125000' } },
    { phoneNumber: '0800-EXAMPLE', expected: { type: 'intentShortcut' } },
  ])(
    'that returns a call intent for $phoneNumber creates the action $expected.type',
    async ({ phoneNumber, expected }) => {
      const { platform, getStoredActions } = await openShortcutList();
      platform.intentLauncher.defineIntent(PLAYLIST_INTENT_URI, {
        action: 'android.intent.action.CALL',
        dataScheme: 'tel',
        dataSchemeSpecificPart: phoneNumber,
      });

      await pressRow('Playlist');

      expect(getStoredActions()).toMatchObject([expected]);
    },
  );

  test('that returns an unsafe intent creates no button', async () => {
    const { platform, getStoredActions } = await openShortcutList();
    platform.intentLauncher.defineIntent(PLAYLIST_INTENT_URI, { dataScheme: 'file' });

    await pressRow('Playlist');

    expect(screen.getByText('This shortcut was blocked for your security.')).toBeOnTheScreen();
    expect(getStoredActions()).toEqual([]);
  });

  test('that is cancelled leaves the list open without a notice', async () => {
    const { platform } = await openShortcutList();
    platform.shortcutHost.store.setState({ providerResult: { kind: 'canceled' } });

    await pressRow('Playlist');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    { homeRole: 'granted', expected: 'The app didn’t provide a shortcut that Car Dock can open.' },
    { homeRole: 'denied', expected: 'This shortcut needs Car Dock as the home app.' },
  ])('that returns nothing usable gives a notice with the home role $homeRole', async ({ homeRole, expected }) => {
    const { platform } = await openShortcutList(homeRole);
    platform.shortcutHost.store.setState({ providerResult: { kind: 'unusable' } });

    await pressRow('Playlist');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
