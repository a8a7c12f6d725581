import type { ComponentType } from 'react';

/** A kind of widget that an installed app offers. */
export interface WidgetProvider {
  /** Flattened, as `package/class`. */
  componentName: string;
  packageName: string;
  name: string;
  appName: string;
  /** In dp. */
  minSize: { width: number; height: number };
  hasConfiguration: boolean;
}

/** A widget id stays allocated across restarts, until it is deleted or its provider is uninstalled. */
export interface WidgetHost {
  listProviders: () => Promise<WidgetProvider[]>;
  /** Returns null if the provider is not installed. */
  findProvider: (componentName: string) => Promise<WidgetProvider | null>;
  /** Lists this app's ids, bound or not. */
  listWidgetIds: () => Promise<number[]>;
  /** Returns the component name to which `widgetId` is bound, or null if the id is unbound or unknown. */
  getBoundComponentName: (widgetId: number) => Promise<string | null>;
  allocateWidgetId: () => Promise<number>;
  /** Has no effect on an unknown id. */
  deleteWidgetId: (widgetId: number) => Promise<void>;
  /** Binds without a dialog. Returns false unless the user has always allowed this app to create widgets. */
  bindIfAllowed: (widgetId: number, componentName: string) => Promise<boolean>;
  /** Binds through the system's dialog. Returns false if the user cancels. */
  requestBinding: (widgetId: number, componentName: string) => Promise<boolean>;
  /** Runs the bound provider's configuration, if it has one. Returns false if the user cancels. */
  configureWidget: (widgetId: number) => Promise<boolean>;
  /** Widgets update only while the host listens. Android delivers the missed updates when it listens again. */
  setListening: (isListening: boolean) => Promise<void>;
}

export interface WidgetViewProps {
  widgetId: number;
}

/** Fills its parent with a bound widget, which handles its own touches. */
export type WidgetView = ComponentType<WidgetViewProps>;
