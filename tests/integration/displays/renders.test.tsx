import { act } from '@testing-library/react-native';

import { CALCULATOR_ACTION, createButtons } from '../../support/createButton';
import { CHECK_DELAY_MS } from '../../support/pro';
import { recordRenders } from '../../support/recordRenders';
import { advanceTime, renderApp } from '../../support/renderApp';

const FIX = { speedMps: 10, headingDeg: 90, mslAltitudeM: 34 };

/** Returns once the ad has loaded. */
async function renderFullDock() {
  const displayActions = ['speed', 'altitude', 'direction', 'time', 'date'].map((type) => ({ type }));
  const app = await renderApp({ buttons: createButtons(...displayActions, CALCULATOR_ACTION) });
  await advanceTime(CHECK_DELAY_MS);
  return app;
}

test('a fix renders only the display whose text changed', async () => {
  const { platform } = await renderFullDock();
  await act(() => platform.locationSource.emitFix(FIX));
  const renders = recordRenders();

  await act(() => platform.locationSource.emitFix({ speedMps: 20, headingDeg: 91, mslAltitudeM: 34.1 }));

  expect(renders.getRenderedTexts()).toEqual(['72']);
  expect(renders.getViewRenderCount()).toBe(0);
});

test('an idle Dock renders nothing between minutes', async () => {
  await renderFullDock();
  const renders = recordRenders();

  await advanceTime(59_999 - CHECK_DELAY_MS);

  expect(renders.getRenderedTexts()).toEqual([]);
  expect(renders.getViewRenderCount()).toBe(0);
});

test('a new minute renders only the time', async () => {
  await renderFullDock();
  const renders = recordRenders();

  await advanceTime(60_000);

  expect(renders.getRenderedTexts()).toEqual(['14:06']);
  expect(renders.getViewRenderCount()).toBe(0);
});
