import { act, render, type RenderOptions } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';

import { startTestServices, type TestSetup } from './startTestServices';

const WINDOW = { width: 360, height: 800, scale: 3, fontScale: 1 };

const WINDOW_METRICS = { frame: { x: 0, y: 0, ...WINDOW }, insets: { top: 24, bottom: 24, left: 0, right: 0 } };

/** Renders the whole app on a fake 360 × 800 dp phone. */
export async function renderApp(setup: TestSetup = {}, renderOptions?: RenderOptions) {
  const { platform, services } = await startTestServices(setup);
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
    renderOptions,
  );
  return { platform, services };
}

/** Advances the fake clock and flushes the renders that this causes. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
