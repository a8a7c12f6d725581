import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { WidgetHost } from '../../platform/WidgetHost';
import type { ProService } from '../billing/createProService';
import { putButton } from '../buttons/buttonLayout';
import type { ButtonService } from '../buttons/createButtonService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import { getWidgetId, isWidgetButton, type WidgetButton } from './WidgetButton';
import { getBindingStatus, type WidgetState } from './widgetStatus';

/** Connects widget buttons with Android's widget ids. A method rejects if a device call fails. */
interface WidgetBinder {
  store: ReadonlyStore<WidgetState>;
  /** Reads the state of the stored widgets and, with Pro, binds the unbound ones that need no dialog. */
  refreshWidgets: () => Promise<void>;
  /** Runs the dialogs that a new `button` needs, and stores it. Resolves to whether it was stored. */
  addWidget: (button: WidgetButton) => Promise<boolean>;
  /** Like `addWidget`, for a stored button. */
  rebindWidget: (button: WidgetButton) => Promise<boolean>;
}

export interface BinderDependencies {
  widgetHost: WidgetHost;
  buttons: ButtonService;
  errors: ErrorReporter;
  pro: ProService;
}

async function loadMap<Key, Value>(keys: Key[], loadValue: (key: Key) => Promise<Value>): Promise<Map<Key, Value>> {
  return new Map(await Promise.all(uniq(keys).map(async (key) => [key, await loadValue(key)] as const)));
}

export function createWidgetBinder({ widgetHost, buttons, errors, pro }: BinderDependencies): WidgetBinder {
  const store = createStore<WidgetState>(() => ({ providers: new Map(), bindings: new Map() }));
  const runInOrder = pLimit(1);
  /** Never replaced silently, so that a binding that Android accepts but does not report cannot cause a loop. */
  const newWidgetIds = new Set<number | null>();

  async function bindWithDialogs(widgetId: number, componentName: string): Promise<boolean> {
    const isBound =
      (await widgetHost.bindIfAllowed(widgetId, componentName)) ||
      (await widgetHost.requestBinding(widgetId, componentName));
    return isBound && widgetHost.configureWidget(widgetId);
  }

  function insertButton(button: WidgetButton): Promise<boolean> {
    return buttons.updateButtons((storedButtons) => putButton(storedButtons, button));
  }

  /** Writes only the action, because the button may have been moved or cleared in the meantime. */
  function updateAction({ id, action }: WidgetButton): Promise<boolean> {
    return buttons.updateButtons((storedButtons) =>
      storedButtons.map((button) => (button.id === id && isWidgetButton(button) ? { ...button, action } : button)),
    );
  }

  /** Retains the new id until the end, so the resource cleanup deletes it unless `saveButton` has stored it. */
  async function bindNewId(
    button: WidgetButton,
    bindId: WidgetHost['bindIfAllowed'],
    saveButton: (boundButton: WidgetButton) => Promise<boolean>,
  ): Promise<boolean> {
    const widgetId = await widgetHost.allocateWidgetId();
    newWidgetIds.add(widgetId);
    const boundButton = { ...button, action: { ...button.action, widgetId } };
    return buttons.runWithRetainedButtons([boundButton], async () => {
      const isBound = await bindId(widgetId, button.action.provider);
      return isBound && saveButton(boundButton);
    });
  }

  async function refreshState(widgets: WidgetButton[]): Promise<void> {
    const componentNames = widgets.map(({ action }) => action.provider);
    const widgetIds = widgets.map(getWidgetId).filter((widgetId) => widgetId !== null);
    const [providers, bindings] = await Promise.all([
      loadMap(componentNames, widgetHost.findProvider),
      loadMap(widgetIds, widgetHost.getBoundComponentName),
    ]);
    if (!isEqual({ providers, bindings }, store.getState())) {
      store.setState({ providers, bindings });
    }
  }

  function canBindSilently({ action }: WidgetButton): boolean {
    const state = store.getState();
    return (
      pro.store.getState().status === 'active' &&
      getBindingStatus(action, state) === 'unbound' &&
      !state.providers.get(action.provider)?.hasConfiguration &&
      !newWidgetIds.has(action.widgetId)
    );
  }

  async function refreshWidgets(): Promise<void> {
    const widgets = buttons.store.getState().buttons.filter(isWidgetButton);
    await refreshState(widgets);
    for (const button of widgets.filter(canBindSilently)) {
      await errors.runGuarded(() => bindNewId(button, widgetHost.bindIfAllowed, updateAction));
    }
  }

  return {
    store,
    refreshWidgets: () => runInOrder(refreshWidgets),
    addWidget: (button) => bindNewId(button, bindWithDialogs, insertButton),
    rebindWidget: (button) => bindNewId(button, bindWithDialogs, updateAction),
  };
}
