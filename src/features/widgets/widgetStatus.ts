import type { WidgetProvider } from '../../platform/WidgetHost';
import type { ProStatus } from '../billing/entitlement';

import type { WidgetAction } from './WidgetButton';

/** What Android knows about the stored widgets. */
export interface WidgetState {
  /** By component name. Null for a provider that is not installed, and absent until loaded. */
  providers: ReadonlyMap<string, WidgetProvider | null>;
  /** The component name of each widget id. Null for an id that is not bound, and absent until loaded. */
  bindings: ReadonlyMap<number, string | null>;
}

export type BindingStatus = 'loading' | 'ready' | 'unbound' | 'providerMissing';

export type WidgetStatus = BindingStatus | 'proRequired' | 'proUnverified' | 'phoneLocked';

export function getBindingStatus({ provider, widgetId }: WidgetAction, state: WidgetState): BindingStatus {
  const installedProvider = state.providers.get(provider);
  const boundComponentName = widgetId === null ? null : state.bindings.get(widgetId);
  if (installedProvider === undefined || boundComponentName === undefined) {
    return 'loading';
  }
  if (installedProvider === null) {
    return 'providerMissing';
  }
  return boundComponentName === installedProvider.componentName ? 'ready' : 'unbound';
}

/** A locked phone hides widgets, because they can show messages or appointments. */
export function getWidgetStatus(bindingStatus: BindingStatus, proStatus: ProStatus, isLocked: boolean): WidgetStatus {
  if (proStatus !== 'active') {
    return proStatus === 'unverified' ? 'proUnverified' : 'proRequired';
  }
  return isLocked ? 'phoneLocked' : bindingStatus;
}
