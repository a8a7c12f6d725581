import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ActionType } from '../buttons/ButtonAction';
import { isVisiblePosition } from '../buttons/buttonLayout';
import type { ButtonService } from '../buttons/createButtonService';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { SettingsService } from '../settings/createSettingsService';
import { runWhile } from '../state/runWhile';

export interface VisibilityDependencies {
  buttons: ButtonService;
  lifecycle: LifecycleService;
  navigation: NavigationService;
  settings: SettingsService;
}

/** Runs `startWatch` for as long as the Dock shows a button of one of `actionTypes`. */
export function watchWhileVisible(
  { buttons, lifecycle, navigation, settings }: VisibilityDependencies,
  actionTypes: readonly ActionType[],
  startWatch: () => Unsubscribe,
): void {
  function hasVisibleButton(): boolean {
    const { screenKind, pageIndex } = navigation.store.getState();
    if (screenKind !== 'dock' || !lifecycle.isForeground()) {
      return false;
    }
    return buttons.store
      .getState()
      .buttons.filter(
        (button) => button.pageIndex === pageIndex && isVisiblePosition(button, settings.store.getState()),
      )
      .some((button) => actionTypes.includes(button.action.type));
  }

  runWhile([buttons.store, lifecycle.store, navigation.store, settings.store], hasVisibleButton, startWatch);
}
