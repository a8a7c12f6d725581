import { act, screen } from '@testing-library/react-native';

import { createBackupText, importText } from '../../support/backups';
import { createButton } from '../../support/createButton';
import { advanceTime, renderApp } from '../../support/renderApp';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';
import { pressButton } from '../../support/userActions';

const WORK_KEY = { packageName: 'com.example.maps', shortcutId: 'work' };
const WORK_ACTION = { type: 'appShortcut', name: 'Work', ...WORK_KEY };
const HOME_ROLE_SETUP = { permissions: { homeRole: 'granted' } };

async function renderWithImportedShortcut(setup) {
  const app = await renderApp(setup);
  await act(() => importText(app, createBackupText({ buttons: [{ action: WORK_ACTION }] })));
  return app;
}

async function listPinnedKeys(platform) {
  await advanceTime(0);
  return platform.shortcutHost.store.getState().pinnedKeys;
}

test('with the home role, an imported shortcut is pinned without a tap', async () => {
  const { platform } = await renderWithImportedShortcut(HOME_ROLE_SETUP);

  expect(await listPinnedKeys(platform)).toEqual([WORK_KEY]);
  expect(screen.getByRole('button', { name: 'Work' })).toBeOnTheScreen();
});

test('without the home role, one tap on its tile obtains the role and pins it', async () => {
  const { platform } = await renderWithImportedShortcut();

  await pressButton('Work Tap to set up');

  expect(await listPinnedKeys(platform)).toEqual([WORK_KEY]);
  expect(screen.getByRole('button', { name: 'Work' })).toBeOnTheScreen();
});

test('a shortcut that was pinned before the home role was lost needs no set-up', async () => {
  const app = await startTestServices({ ...HOME_ROLE_SETUP, buttons: [createButton(WORK_ACTION)] });
  await advanceTime(0);

  await renderApp({ platform: createRestartedPlatform(app.platform), permissions: { homeRole: 'denied' } });

  expect(screen.getByRole('button', { name: 'Work' })).toBeOnTheScreen();
});

test('a replaced shortcut stays pinned across a restart, for the undo', async () => {
  const app = await startTestServices({ ...HOME_ROLE_SETUP, buttons: [createButton(WORK_ACTION)] });
  await importText(app, createBackupText());
  const platform = createRestartedPlatform(app.platform);
  platform.shortcutHost.store.setState({ pinnedKeys: await listPinnedKeys(app.platform) });

  await startTestServices({ platform });

  expect(await listPinnedKeys(platform)).toEqual([WORK_KEY]);
});
