import { renderApp } from '../../support/renderApp';
import { selectMenuItem } from '../../support/userActions';

describe('the screen', () => {
  test('stays on while the Dock shows', async () => {
    const { platform } = await renderApp({ permissions: { homeRole: 'denied' } });

    expect(platform.keepAwake.isEnabled()).toBe(true);
  });

  test.each([
    { menuItem: 'Cockpit', expected: true },
    { menuItem: 'Settings', expected: false },
  ])('stays on in $menuItem: $expected', async ({ menuItem, expected }) => {
    const { platform } = await renderApp({ permissions: { homeRole: 'denied' } });

    await selectMenuItem(menuItem);

    expect(platform.keepAwake.isEnabled()).toBe(expected);
  });

  test('may sleep while the Dock shows as the home app outside dock mode', async () => {
    const { platform } = await renderApp({ permissions: { homeRole: 'granted' } });

    expect(platform.keepAwake.isEnabled()).toBe(false);
  });
});
