import { createServices } from '../../../src/services/createServices';
import { startServices } from '../../../src/services/startServices';
import { createButtons } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';

import { startWithButton } from './startWithButton';

const AS_HOME_APP = { permissions: { homeRole: 'granted' } };

function createShortcutAction(shortcutId) {
  return { type: 'appShortcut', name: 'Route', packageName: 'com.example.maps', shortcutId };
}

async function getPinnedIds(platform) {
  await jest.advanceTimersByTimeAsync(0);
  return platform.shortcutHost.store.getState().pinnedKeys.map((key) => key.shortcutId);
}

describe('a press', () => {
  test('starts the shortcut', async () => {
    const { platform, pressButton } = await startWithButton(createShortcutAction('home'), AS_HOME_APP);

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Shortcut: home');
  });

  test('starts a pinned shortcut after the home role is lost', async () => {
    const { platform, pressButton } = await startWithButton(createShortcutAction('home'), AS_HOME_APP);
    platform.permissions.setStatus('homeRole', 'denied');

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Shortcut: home');
  });

  test('shows a notice when the shortcut no longer exists', async () => {
    const { pressButton, getNoticeCode } = await startWithButton(createShortcutAction('deleted'), AS_HOME_APP);

    await pressButton();

    expect(getNoticeCode()).toBe('shortcutMissing');
  });

  test('shows a notice when the app is not installed', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton(createShortcutAction('home'));
    platform.appLauncher.uninstallApp('com.example.maps');

    await pressButton();

    expect(getNoticeCode()).toBe('appNotInstalled');
  });

  test('requests the home role when the shortcut needs it', async () => {
    const { platform, pressButton } = await startWithButton(createShortcutAction('home'));

    await pressButton();

    expect(platform.permissions.getRequestedNames()).toEqual(['homeRole']);
  });

  test('shows a notice when the home role is denied', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton(createShortcutAction('home'));
    platform.permissions.setDialogAnswer('homeRole', 'denied');

    await pressButton();

    expect(getNoticeCode()).toBe('shortcutNeedsHomeRole');
  });
});

describe('pinning', () => {
  test('covers every shortcut of an imported set of buttons', async () => {
    const { platform, services } = await startWithButton({ type: 'time' }, AS_HOME_APP);

    await services.buttons.updateButtons(() =>
      createButtons(createShortcutAction('home'), createShortcutAction('work')),
    );

    expect(await getPinnedIds(platform)).toEqual(['home', 'work']);
  });

  test('follows once the home role is granted', async () => {
    const { platform } = await startWithButton(createShortcutAction('home'));

    platform.permissions.setStatus('homeRole', 'granted');

    expect(await getPinnedIds(platform)).toEqual(['home']);
  });

  test('follows the first press of a shortcut that was published after the import', async () => {
    const { platform, pressButton } = await startWithButton(createShortcutAction('school'), AS_HOME_APP);
    platform.shortcutHost.store.setState({ publishedShortcuts: [createShortcutAction('school')] });

    await pressButton();

    expect(await getPinnedIds(platform)).toEqual(['school']);
  });

  test('keeps the shortcut of a replaced button, which an undo may need', async () => {
    const { platform, services } = await startWithButton(createShortcutAction('home'), AS_HOME_APP);

    await services.buttons.updateButtons(() => createButtons(createShortcutAction('work')));

    expect(await getPinnedIds(platform)).toEqual(['home', 'work']);
  });

  test('releases a shortcut without a button at start-up', async () => {
    const platform = await createTestPlatform();
    platform.shortcutHost.store.setState({ pinnedKeys: [{ packageName: 'com.example.radio', shortcutId: 'traffic' }] });

    await startWithButton(createShortcutAction('home'), { ...AS_HOME_APP, platform });

    expect(await getPinnedIds(platform)).toEqual(['home']);
  });

  test('keeps at start-up the shortcut of a button that a stored undo retains', async () => {
    const platform = await createTestPlatform();
    platform.permissions.setStatus('homeRole', 'granted');
    platform.shortcutHost.store.setState({ pinnedKeys: [createShortcutAction('school')] });
    const services = createServices(platform);
    services.buttons.retainButtons(createButtons(createShortcutAction('school')));

    await startServices(services);

    expect(await getPinnedIds(platform)).toEqual(['school']);
  });

  test('makes no device call when another kind of button is assigned', async () => {
    const { platform, services } = await startWithButton(createShortcutAction('home'), AS_HOME_APP);
    const listPinnedShortcuts = jest.spyOn(platform.shortcutHost, 'listPinnedShortcuts');

    await services.buttons.assignButton({ pageIndex: 0, slotIndex: 1 }, { type: 'time' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listPinnedShortcuts).not.toHaveBeenCalled();
  });
});
