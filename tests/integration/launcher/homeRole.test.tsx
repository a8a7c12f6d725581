import { createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';
import { getRow, pressButton, pressRow, selectMenuItem } from '../../support/userActions';

async function renderWithHomeRole(homeRole) {
  const { platform } = await renderApp({ permissions: { homeRole }, buttons: [createButton({ type: 'exit' })] });
  return platform;
}

test('Settings requests the home role', async () => {
  await renderWithHomeRole('denied');
  await selectMenuItem('Settings');

  await pressRow('Use as home app', 'switch');

  expect(getRow('Use as home app', 'switch')).toBeChecked();
});

test.each([
  { homeRole: 'denied', expectedAppName: 'Previous app' },
  { homeRole: 'granted', expectedAppName: 'Other launcher' },
])('Exit shows "$expectedAppName" with the home role $homeRole', async ({ homeRole, expectedAppName }) => {
  const platform = await renderWithHomeRole(homeRole);

  await pressButton('Exit');

  expect(platform.appLifecycle.getOtherAppName()).toBe(expectedAppName);
});

test('Exit opens the home settings if this is the only launcher', async () => {
  const platform = await renderWithHomeRole('granted');
  platform.homeScreen.uninstallOtherLauncher();

  await pressButton('Exit');

  expect(platform.appLifecycle.getOtherAppName()).toBe('System settings: homeRole');
});

test.each([
  { homeRole: 'denied', expected: false },
  { homeRole: 'granted', expected: true },
])('with the home role $homeRole, the Dock consumes Back: $expected', async ({ homeRole, expected }) => {
  const platform = await renderWithHomeRole(homeRole);

  expect(platform.backButton.pressBack()).toBe(expected);
});

test('the home app leaves Back to the navigator on other screens', async () => {
  const platform = await renderWithHomeRole('granted');

  await selectMenuItem('Settings');

  expect(platform.backButton.pressBack()).toBe(false);
});
