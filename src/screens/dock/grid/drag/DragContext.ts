import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useIsDrivingLocked } from '../../../../components/state/useIsDrivingLocked';
import { useIsPhoneLocked } from '../../../../components/state/useIsPhoneLocked';
import { createDragController, type DragController } from '../../../../features/buttons/createDragController';
import type { Frame } from '../../../../features/buttons/gridLayout';
import type { TileFrames } from '../../../../features/widgets/widgetLayout';
import { useServices } from '../../../../services/ServicesContext';
import { useTileFrames } from '../../../../services/useTileFrames';

import type { DragPointer } from './dragGeometry';

/** What the drag handles and the drag layer share. It does not change during a drag. */
interface DragContextValue {
  /** False while the phone is locked or the driving lock holds, because a drag changes the setup. */
  isEnabled: boolean;
  controller: DragController;
  /** The button whose gesture moves `pointer`. A second finger's gesture is ignored while it is set. */
  activeButtonId: SharedValue<string | null>;
  pointer: SharedValue<DragPointer>;
  /** The tiles of the current page. A spread widget is one drop target. */
  dropFrames: SharedValue<TileFrames>;
  slotFrames: readonly Frame[];
  pageWidth: number;
}

export const DragContext = createContext<DragContextValue | null>(null);

export function useDragContextValue(
  pageIndex: number,
  slotFrames: readonly Frame[],
  pageWidth: number,
): DragContextValue {
  const { buttons, navigation, platform } = useServices();
  const isPhoneLocked = useIsPhoneLocked();
  const isDrivingLocked = useIsDrivingLocked();
  const isEnabled = !isPhoneLocked && !isDrivingLocked;
  const [controller] = useState(() => createDragController({ scheduler: platform.scheduler, buttons, navigation }));
  const activeButtonId = useSharedValue<string | null>(null);
  const pointer = useSharedValue({ startX: 0, startY: 0, translationX: 0, translationY: 0 });
  const tileFrames = useTileFrames(pageIndex, slotFrames);
  const dropFrames = useSharedValue(tileFrames);

  useEffect(() => dropFrames.set(tileFrames), [dropFrames, tileFrames]);

  return useMemo(
    () => ({ isEnabled, controller, activeButtonId, pointer, dropFrames, slotFrames, pageWidth }),
    [isEnabled, controller, activeButtonId, pointer, dropFrames, slotFrames, pageWidth],
  );
}

export function useDragContext(): DragContextValue {
  const contextValue = use(DragContext);
  if (!contextValue) {
    throw new Error('useDragContext must be called below a DragContext provider');
  }
  return contextValue;
}
