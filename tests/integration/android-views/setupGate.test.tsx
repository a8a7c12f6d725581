import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

test('keeps a set-up screen in a native view of its own, so that hiding it reparents no dialog', async () => {
  await renderApp();

  await pressButton('Empty button 1');

  expect(screen.getByTestId('gated-screen')).toHaveProp('collapsable', false);
});
