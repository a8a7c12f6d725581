import { act } from '@testing-library/react-native';

import { recordRenders } from '../../support/recordRenders';
import { renderApp } from '../../support/renderApp';

test('a light reading that keeps the theme renders nothing', async () => {
  const { platform } = await renderApp();
  const renders = recordRenders();

  await act(() => platform.lightSensor.setIlluminance(800));

  expect(renders.getViewRenderCount()).toBe(0);
});
