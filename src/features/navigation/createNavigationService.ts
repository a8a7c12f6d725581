import { clamp } from 'es-toolkit/math';
import { createStore } from 'zustand/vanilla';

import type { HomeScreen } from '../../platform/HomeScreen';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { DisplayType } from '../displays/DisplayType';
import type { SettingsService } from '../settings/createSettingsService';
import type { DisplayFormats } from '../settings/Settings';
import { createRetainCounter } from '../state/createRetainCounter';
import type { ReadonlyStore } from '../state/ReadonlyStore';

export interface CockpitParams {
  /** The display in the centre. */
  displayType: DisplayType;
  /** The overrides of the button that opened the Cockpit, so that its value keeps its unit. */
  formatOverrides?: Partial<DisplayFormats>;
}

/** The routes that a service can open. Screens open all others themselves. */
export type RouteRequest =
  { name: 'Dock' } | { name: 'Cockpit'; params: CockpitParams } | { name: 'Trip' | 'Pro'; params?: undefined };

/** The driving screens, and `setup` for every other screen. */
export type ScreenKind = 'dock' | 'cockpit' | 'trip' | 'setup';

interface NavigationState {
  pageIndex: number;
  /** The screen on top of the stack, or null while no navigator is mounted. */
  screenKind: ScreenKind | null;
  /** Stays set until a navigator has shown the route, which may be after the activity has started. */
  routeRequest: RouteRequest | null;
}

export interface NavigationService {
  store: ReadonlyStore<NavigationState>;
  startService: () => void;
  /** Clamps `pageIndex` to the existing pages. */
  showPage: (pageIndex: number) => void;
  requestRoute: (routeRequest: RouteRequest) => void;
  clearRouteRequest: () => void;
  setScreenKind: (screenKind: ScreenKind) => void;
  /** Clears `screenKind` when the last navigator unmounts. A replaced activity can unmount after its successor mounts. */
  registerNavigator: () => Unsubscribe;
}

interface Dependencies {
  homeScreen: HomeScreen;
  settings: SettingsService;
}

export function isDrivingScreen(screenKind: ScreenKind | null): boolean {
  return screenKind !== null && screenKind !== 'setup';
}

export function createNavigationService({ homeScreen, settings }: Dependencies): NavigationService {
  const store = createStore<NavigationState>(() => ({ pageIndex: 0, screenKind: null, routeRequest: null }));
  const navigatorCounter = createRetainCounter();

  function showPage(pageIndex: number): void {
    store.setState({ pageIndex: clamp(pageIndex, 0, settings.store.getState().pageCount - 1) });
  }

  function requestRoute(routeRequest: RouteRequest): void {
    store.setState({ routeRequest });
  }

  function startService(): void {
    settings.store.subscribe(() => showPage(store.getState().pageIndex));
    homeScreen.subscribeToHomePresses(() => requestRoute({ name: 'Dock' }));
    navigatorCounter.store.subscribe((navigatorCount) => {
      if (navigatorCount === 0) {
        store.setState({ screenKind: null });
      }
    });
  }

  return {
    store,
    startService,
    showPage,
    requestRoute,
    clearRouteRequest: () => store.setState({ routeRequest: null }),
    setScreenKind: (screenKind) => store.setState({ screenKind }),
    registerNavigator: navigatorCounter.retainResource,
  };
}
