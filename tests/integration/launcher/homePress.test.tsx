import { act, screen } from '@testing-library/react-native';

import { recordRenders } from '../../support/recordRenders';
import { renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/settingsActions';

test('a Home press returns to the Dock', async () => {
  const { platform } = await renderSettings({ permissions: { homeRole: 'granted' } });

  await act(() => platform.homeScreen.pressHome());

  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test('a Home press on the Dock renders nothing', async () => {
  const { platform } = await renderApp();
  const renders = recordRenders();

  await act(() => platform.homeScreen.pressHome());

  expect(renders.getViewRenderCount()).toBe(0);
});
