import type { Button } from './Button';

/** Hidden widgets count too, because raising `buttonsPerPage` shows them again. */
export const MAX_WIDGETS_PER_PAGE = 2;

interface PageAction {
  pageIndex: number;
  action: Pick<Button['action'], 'type'>;
}

function countWidgets(buttons: readonly PageAction[], pageIndex: number): number {
  return buttons.filter((button) => button.pageIndex === pageIndex && button.action.type === 'widget').length;
}

export function canAddWidget(buttons: readonly PageAction[], pageIndex: number): boolean {
  return countWidgets(buttons, pageIndex) < MAX_WIDGETS_PER_PAGE;
}

/** Returns the index of a page with more than `MAX_WIDGETS_PER_PAGE` widgets, or null if there is none. */
export function findPageOverWidgetLimit(buttons: readonly PageAction[]): number | null {
  const pageIndexes = new Set(buttons.map((button) => button.pageIndex));
  return [...pageIndexes].find((pageIndex) => countWidgets(buttons, pageIndex) > MAX_WIDGETS_PER_PAGE) ?? null;
}
