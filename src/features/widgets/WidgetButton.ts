import type { Button } from '../buttons/Button';
import type { ButtonAction } from '../buttons/ButtonAction';

export type WidgetAction = Extract<ButtonAction, { type: 'widget' }>;

export interface WidgetButton extends Button {
  action: WidgetAction;
}

export function isWidgetButton(button: Button): button is WidgetButton {
  return button.action.type === 'widget';
}

/** Returns null for an unbound widget and for every other button. */
export function getWidgetId(button: Button): number | null {
  return isWidgetButton(button) ? button.action.widgetId : null;
}
