import { act, screen } from '@testing-library/react-native';

import { createButtons } from '../../support/createButton';
import { recordRenders } from '../../support/recordRenders';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton, selectMenuItem } from '../../support/userActions';

test('a fix renders the speed of the Cockpit, and not that of the Dock behind it', async () => {
  const { platform } = await renderApp({ buttons: createButtons({ type: 'speed' }) });
  await act(() => platform.locationSource.emitFix({ speedMps: 10 }));
  await pressButton(/km\/h/);
  const renders = recordRenders();

  await act(() => platform.locationSource.emitFix({ speedMps: 20 }));

  expect(renders.getRenderedTexts()).toEqual(['72']);
});

test('a clock behind Settings runs no timer', async () => {
  const { platform } = await renderApp({ buttons: createButtons({ type: 'time' }) });
  await advanceTime(60_000);

  await selectMenuItem('Settings');

  expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
});

test('a clock shows the current time on returning from Settings', async () => {
  await renderApp({ buttons: createButtons({ type: 'time' }) });
  await selectMenuItem('Settings');
  await advanceTime(120_000);

  await pressButton('Back');

  expect(screen.getByText('14:07')).toBeOnTheScreen();
});
