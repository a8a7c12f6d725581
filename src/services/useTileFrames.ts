import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Button } from '../features/buttons/Button';
import type { Frame } from '../features/buttons/gridLayout';
import { isWidgetButton } from '../features/widgets/WidgetButton';
import { calculateTileFrames, WIDGET_LABEL_HEIGHT, type TileFrames } from '../features/widgets/widgetLayout';

import { useServices } from './ServicesContext';

/** Empty for a page without widgets, whose frames do not depend on its buttons. */
function selectLayoutButtons(buttons: readonly Button[], pageIndex: number): Button[] {
  const pageButtons = buttons.filter((button) => button.pageIndex === pageIndex);
  return pageButtons.some(isWidgetButton) ? sortBy(pageButtons, ['slotIndex']) : [];
}

/** Returns `slotFrames` with the widgets of the page spread. */
export function useTileFrames(pageIndex: number, slotFrames: readonly Frame[]): TileFrames {
  const { buttons, widgets } = useServices();
  const providers = useStore(widgets.store, (state) => state.providers);
  const pageButtons = useStore(
    buttons.store,
    useShallow((state) => selectLayoutButtons(state.buttons, pageIndex)),
  );

  return useMemo(() => {
    const assignedSlotIndexes = pageButtons.map((button) => button.slotIndex);
    const placements = pageButtons.filter(isWidgetButton).flatMap(({ slotIndex, action }) => {
      const size = providers.get(action.provider)?.minSize;
      return size ? [{ slotIndex, minSize: { ...size, height: size.height + WIDGET_LABEL_HEIGHT } }] : [];
    });
    return calculateTileFrames(slotFrames, assignedSlotIndexes, placements);
  }, [pageButtons, providers, slotFrames]);
}
