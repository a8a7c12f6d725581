import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame } from '../../../../features/buttons/gridLayout';
import { SWIPE_ACTIVATION_DISTANCE } from '../gestureThresholds';

import { useDragContext } from './DragContext';
import { findDropSlotIndex, getEdgeDirection } from './dragGeometry';

/** How long a press on the handle lasts before the drag starts and cancels every other gesture of that finger. */
export const DRAG_DELAY_MS = 500;

interface Props extends PropsWithChildren {
  buttonId: string;
  /** The frame of `children` in the grid. */
  frame: Frame;
  /** In dp, from the bottom of `frame`: the area in which a drag can start. */
  handleHeight: number;
}

/**
 * Drags a button after a long press. It wraps the tile and limits itself with `hitSlop`, because on Android a gesture
 * nested inside a `Touchable` stops that area from being tapped.
 */
export function DragHandle({ buttonId, frame, handleHeight, children }: Props): ReactNode {
  const { isEnabled, controller, activeButtonId, pointer, dropFrames, pageWidth } = useDragContext();
  const { startDrag, setEdgeDirection, endDrag } = controller;

  const gesture = usePanGesture({
    testID: `drag-${buttonId}`,
    enabled: isEnabled,
    activateAfterLongPress: DRAG_DELAY_MS,
    // The default is the touch slop, and a swipe that passed exactly that distance would start a drag with no delay.
    minDistance: SWIPE_ACTIVATION_DISTANCE,
    hitSlop: { bottom: 0, height: handleHeight },
    onActivate: ({ x, y }) => {
      'worklet';
      if (activeButtonId.get() === null) {
        activeButtonId.set(buttonId);
        pointer.set({ startX: frame.left + x, startY: frame.top + y, translationX: 0, translationY: 0 });
        scheduleOnRN(startDrag, buttonId);
      }
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      if (activeButtonId.get() === buttonId) {
        const previousDirection = getEdgeDirection(pointer.get(), pageWidth);
        // Unlike `x` and `y`, the translation is unaffected by the tile moving away with its page.
        pointer.set({ ...pointer.get(), translationX, translationY });
        const direction = getEdgeDirection(pointer.get(), pageWidth);
        if (direction !== previousDirection) {
          scheduleOnRN(setEdgeDirection, direction);
        }
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (activeButtonId.get() === buttonId) {
        activeButtonId.set(null);
        scheduleOnRN(endDrag, canceled ? null : findDropSlotIndex(pointer.get(), dropFrames.get()));
      }
    },
  });

  // An unmounted gesture reports no end.
  useEffect(
    () => () => {
      if (controller.store.getState().draggedButton?.id === buttonId) {
        activeButtonId.set(null);
        void controller.endDrag(null);
      }
    },
    [activeButtonId, buttonId, controller],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.handle}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { flex: 1 },
});
