import type { AppLauncher } from '../../platform/AppLauncher';
import type { WidgetProvider } from '../../platform/WidgetHost';
import { createButton, type SlotPosition } from '../buttons/Button';
import { startResourceCleanup } from '../buttons/startResourceCleanup';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { LockScreenService } from '../lock-screen/createLockScreenService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';
import { runWhile } from '../state/runWhile';

import { createWidgetBinder, type BinderDependencies } from './createWidgetBinder';
import { getWidgetId, isWidgetButton, type WidgetAction, type WidgetButton } from './WidgetButton';
import { getBindingStatus, getWidgetStatus, type WidgetState } from './widgetStatus';

export interface WidgetService {
  store: ReadonlyStore<WidgetState>;
  /** Keeps `store` current, and deletes each widget id that no button refers to. */
  startService: () => Promise<void>;
  /** Never rejects. */
  listProviders: () => Promise<WidgetProvider[]>;
  /** Resolves to false if the user cancels a dialog, or with a notice if it fails. */
  assignWidget: (position: SlotPosition, provider: WidgetProvider) => Promise<boolean>;
  /** Opens a working widget's app, and otherwise starts what the widget needs. Rejects if a device call fails. */
  pressWidget: (button: WidgetButton) => Promise<void>;
}

interface Dependencies extends BinderDependencies {
  appLauncher: AppLauncher;
  lifecycle: LifecycleService;
  lockScreen: LockScreenService;
  navigation: NavigationService;
  notices: NoticeService;
}

export function createWidgetService(dependencies: Dependencies): WidgetService {
  const { appLauncher, widgetHost, buttons, errors, lifecycle, lockScreen, navigation, notices, pro } = dependencies;
  const { store, refreshWidgets, addWidget, rebindWidget } = createWidgetBinder(dependencies);

  function listWidgetActions(): WidgetAction[] {
    return buttons.store.getState().buttons.flatMap((button) => (isWidgetButton(button) ? [button.action] : []));
  }

  function needsUpdates(): boolean {
    const isPro = pro.store.getState().status === 'active';
    return isPro && lifecycle.isForeground() && listWidgetActions().length > 0;
  }

  function listenForUpdates(): () => void {
    void errors.runGuarded(() => widgetHost.setListening(true));
    return () => void errors.runGuarded(() => widgetHost.setListening(false));
  }

  function requestRefresh(): undefined {
    void errors.runGuarded(refreshWidgets);
  }

  async function startService(): Promise<void> {
    const { listWidgetIds, deleteWidgetId } = widgetHost;
    const resources = { getResourceId: getWidgetId, listResourceIds: listWidgetIds, deleteResource: deleteWidgetId };
    // Awaited, so that the cleanup does not delete a newly allocated id as orphaned.
    await errors.runGuarded(() => startResourceCleanup(resources, dependencies));
    runStoreEffect(
      [buttons.store, pro.store],
      () => [pro.store.getState().status, ...listWidgetActions()],
      requestRefresh,
    );
    appLauncher.subscribeToAppChanges(requestRefresh);
    // Android may report a package change before it has updated its widget providers.
    lifecycle.addResumeListener(requestRefresh);
    runWhile([buttons.store, lifecycle.store, pro.store], needsUpdates, listenForUpdates);
  }

  async function listProviders(): Promise<WidgetProvider[]> {
    return (await errors.runGuarded(widgetHost.listProviders, 'actionFailed')) ?? [];
  }

  async function assignWidget(position: SlotPosition, { name, componentName }: WidgetProvider): Promise<boolean> {
    const action: WidgetAction = { type: 'widget', name, provider: componentName, widgetId: null };
    const button = { ...createButton(action, position), action };
    return (await errors.runGuarded(() => addWidget(button), 'widgetSetupFailed')) ?? false;
  }

  async function openProviderApp({ provider }: WidgetAction): Promise<void> {
    const packageName = store.getState().providers.get(provider)?.packageName;
    if (!packageName || (await appLauncher.launchApp(packageName)) !== 'launched') {
      notices.showNotice({ code: 'widgetHasNoApp' });
    }
  }

  async function pressWidget(button: WidgetButton): Promise<void> {
    const bindingStatus = getBindingStatus(button.action, store.getState());
    switch (getWidgetStatus(bindingStatus, pro.store.getState().status, lockScreen.store.getState().isLocked)) {
      case 'ready':
        return openProviderApp(button.action);
      case 'loading':
        return refreshWidgets();
      case 'unbound':
        await errors.runGuarded(() => rebindWidget(button), 'widgetSetupFailed');
        return;
      case 'providerMissing':
        notices.showNotice({ code: 'widgetMissing' });
        return;
      case 'phoneLocked':
        return lockScreen.requestUnlock();
      case 'proRequired':
      case 'proUnverified':
        navigation.requestRoute({ name: 'Pro' });
    }
  }

  return { store, startService, listProviders, assignWidget, pressWidget };
}
