import { useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppWindow, Orientation } from '../../src/platform/AppWindow';
import type { SystemBars, SystemBarsProps } from '../../src/platform/SystemBars';

interface WindowState extends SystemBarsProps {
  brightness: number | null;
  orientation: Orientation;
}

export interface FakeAppWindow extends AppWindow {
  store: StoreApi<WindowState>;
}

export function createFakeAppWindow(): FakeAppWindow {
  const store = createStore<WindowState>(() => ({
    brightness: null,
    orientation: 'auto',
    statusBarStyle: 'light',
    navigationBarStyle: 'light',
  }));

  return {
    store,
    setBrightness: async (brightness) => store.setState({ brightness }),
    setOrientation: async (orientation) => store.setState({ orientation }),
  };
}

/** Returns a component that records its props in the state of `appWindow`. */
export function createFakeSystemBars(appWindow: FakeAppWindow): SystemBars {
  return function FakeSystemBars({ statusBarStyle, navigationBarStyle }: SystemBarsProps): null {
    useEffect(
      () => appWindow.store.setState({ statusBarStyle, navigationBarStyle }),
      [statusBarStyle, navigationBarStyle],
    );
    return null;
  };
}
