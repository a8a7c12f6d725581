import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton, pressRow, selectMenuItem } from '../../support/userActions';

test('the Cockpit is not mirrored by default', async () => {
  await renderApp();

  await selectMenuItem('Cockpit');

  expect(screen.getByTestId('cockpit-displays')).not.toHaveStyle({ transform: [{ scaleY: -1 }] });
});

test('the Cockpit is mirrored once its switch is on', async () => {
  await renderApp();
  await selectMenuItem('Settings');
  await pressRow('Mirror the Cockpit', 'switch');
  await pressButton('Back');

  await selectMenuItem('Cockpit');

  expect(screen.getByTestId('cockpit-displays')).toHaveStyle({ transform: [{ scaleY: -1 }] });
});
