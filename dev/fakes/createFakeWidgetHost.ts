import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WidgetHost, WidgetProvider } from '../../src/platform/WidgetHost';

import type { FakeAppLauncher } from './createFakeAppLauncher';

export const PLAYER_PROVIDER: WidgetProvider = {
  componentName: 'com.example.music/com.example.music.PlayerWidget',
  packageName: 'com.example.music',
  name: 'Player',
  appName: 'Music',
  minSize: { width: 250, height: 40 },
  hasConfiguration: false,
};

export const FORECAST_PROVIDER: WidgetProvider = {
  componentName: 'com.example.weather/com.example.weather.ForecastWidget',
  packageName: 'com.example.weather',
  name: 'Forecast',
  appName: 'Météo',
  minSize: { width: 110, height: 40 },
  hasConfiguration: true,
};

const TRAFFIC_PROVIDER: WidgetProvider = {
  componentName: 'com.example.maps/com.example.maps.TrafficWidget',
  packageName: 'com.example.maps',
  name: 'Traffic nearby',
  appName: 'Maps',
  minSize: { width: 250, height: 180 },
  hasConfiguration: false,
};

export const WIDGET_PROVIDERS = [PLAYER_PROVIDER, FORECAST_PROVIDER, TRAFFIC_PROVIDER];

interface WidgetHostState {
  /** The component name of each allocated id, or null while it is unbound. */
  bindings: Record<number, string | null>;
  nextWidgetId: number;
  /** Whether the user has ticked "Always allow" in the bind dialog. */
  isAlwaysAllowed: boolean;
  acceptsBinding: boolean;
  completesConfiguration: boolean;
}

export interface FakeWidgetHost extends WidgetHost {
  store: StoreApi<WidgetHostState>;
  isListening: () => boolean;
}

export function createFakeWidgetHost(appLauncher: FakeAppLauncher): FakeWidgetHost {
  const store = createStore<WidgetHostState>(() => ({
    bindings: {},
    nextWidgetId: 100,
    isAlwaysAllowed: false,
    acceptsBinding: true,
    completesConfiguration: true,
  }));
  let isListening = false;

  async function listProviders(): Promise<WidgetProvider[]> {
    const apps = await appLauncher.listApps();
    return WIDGET_PROVIDERS.filter((provider) => apps.some((app) => app.packageName === provider.packageName));
  }

  async function findProvider(componentName?: string | null): Promise<WidgetProvider | null> {
    return (await listProviders()).find((provider) => provider.componentName === componentName) ?? null;
  }

  function setBinding(widgetId: number, componentName: string | null): void {
    store.setState(({ bindings }) => ({ bindings: { ...bindings, [widgetId]: componentName } }));
  }

  async function bindWidget(widgetId: number, componentName: string, isAllowed: boolean): Promise<boolean> {
    if (isAllowed) {
      setBinding(widgetId, componentName);
    }
    return isAllowed;
  }

  return {
    store,
    listProviders,
    findProvider,
    listWidgetIds: async () => Object.keys(store.getState().bindings).map(Number),
    getBoundComponentName: async (widgetId) =>
      (await findProvider(store.getState().bindings[widgetId]))?.componentName ?? null,
    async allocateWidgetId() {
      const widgetId = store.getState().nextWidgetId;
      store.setState({ nextWidgetId: widgetId + 1 });
      setBinding(widgetId, null);
      return widgetId;
    },
    deleteWidgetId: async (widgetId) => store.setState(({ bindings }) => ({ bindings: omit(bindings, [widgetId]) })),
    bindIfAllowed: (widgetId, componentName) => bindWidget(widgetId, componentName, store.getState().isAlwaysAllowed),
    requestBinding: (widgetId, componentName) => bindWidget(widgetId, componentName, store.getState().acceptsBinding),
    async configureWidget(widgetId) {
      const provider = await findProvider(store.getState().bindings[widgetId]);
      return provider !== null && (!provider.hasConfiguration || store.getState().completesConfiguration);
    },
    async setListening(value) {
      isListening = value;
    },
    isListening: () => isListening,
  };
}
