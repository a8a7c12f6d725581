import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { CHECK_DELAY_MS } from '../../support/pro';
import { advanceTime, renderApp } from '../../support/renderApp';

import { BOUND_WIDGET, START } from './scenarios';
import { suppressErrorLog } from './suppressErrorLog';

const RENDER_ERROR = new Error('render failed');

async function renderWithFailingComponent(componentName, { preparePlatform, buttons }) {
  const platform = await createTestPlatform();
  preparePlatform?.(platform);
  platform[componentName] = () => {
    throw RENDER_ERROR;
  };
  suppressErrorLog();
  await renderApp({ platform, buttons, permissions: { location: 'granted' } });
  await advanceTime(CHECK_DELAY_MS);
  return platform;
}

test.each([
  ['AdBanner', START],
  ['SystemBars', START],
  ['WidgetView', BOUND_WIDGET],
])('a render error in %s is reported and leaves the Dock on the screen', async (componentName, scenario) => {
  const platform = await renderWithFailingComponent(componentName, scenario);

  expect(platform.monitor.capturedErrors).toEqual([RENDER_ERROR]);
  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});
