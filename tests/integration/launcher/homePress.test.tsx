import { act } from '@testing-library/react-native';

import { recordRenders } from '../../support/recordRenders';
import { renderApp } from '../../support/renderApp';

test('a Home press on the Dock renders nothing', async () => {
  const { platform } = await renderApp();
  const renders = recordRenders();

  await act(() => platform.homeScreen.pressHome());

  expect(renders.getViewRenderCount()).toBe(0);
});
