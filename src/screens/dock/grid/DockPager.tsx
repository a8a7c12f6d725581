import { useIsFocused } from '@react-navigation/native';
import { range } from 'es-toolkit/math';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { usePageIndex } from '../../../components/state/usePageIndex';
import { calculateSlotFrames, type Size } from '../../../features/buttons/gridLayout';
import { useSetting } from '../../../services/useSetting';

import { DockPage } from './DockPage';
import { DragContext, useDragContextValue } from './drag/DragContext';
import { DragLayer } from './drag/DragLayer';
import { usePageSwipe } from './usePageSwipe';
import { useVoiceSwipe } from './useVoiceSwipe';

/**
 * Returns the current page, and its neighbours one deferred render later, so that a frame renders one page at most.
 * `dragPageIndex` stays mounted because it holds the drag's gesture.
 */
function useMountedPageIndexes(pageIndex: number, pageCount: number, dragPageIndex: number | undefined): number[] {
  const deferredPageIndex = useDeferredValue<number | null>(pageIndex, null);
  return range(pageCount).filter(
    (index) =>
      index === pageIndex ||
      index === dragPageIndex ||
      (deferredPageIndex !== null && Math.abs(index - deferredPageIndex) <= 1),
  );
}

export function DockPager({ width, height }: Size): ReactNode {
  const pageIndex = usePageIndex();
  const [pageCount] = useSetting('pageCount');
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  const slotFrames = useMemo(
    () => calculateSlotFrames(buttonsPerPage, { width, height }),
    [buttonsPerPage, width, height],
  );
  const dragContextValue = useDragContextValue(pageIndex, slotFrames, width);
  const draggedButton = useStore(dragContextValue.controller.store, (state) => state.draggedButton);
  const mountedPageIndexes = useMountedPageIndexes(pageIndex, pageCount, draggedButton?.pageIndex);
  // The finger is still down when a long press opens another screen, and must not go on to swipe.
  const isSwipeEnabled = useIsFocused() && !draggedButton;
  const { gesture: pageSwipe, pagePosition } = usePageSwipe({
    pageIndex,
    pageCount,
    pageWidth: width,
    isEnabled: isSwipeEnabled,
  });
  const voiceSwipe = useVoiceSwipe(isSwipeEnabled);
  const gesture = useCompetingGestures(pageSwipe, voiceSwipe);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -pagePosition.get() * width }] }));

  return (
    <DragContext value={dragContextValue}>
      <GestureDetector gesture={gesture}>
        <View style={[styles.viewport, { width, height }]}>
          <Animated.View style={[{ width: width * pageCount, height }, draggedButton && styles.inert, scrollStyle]}>
            {mountedPageIndexes.map((index) => (
              <View
                key={index}
                // A change of `aria-hidden` would otherwise reparent the page's native views, which cancels a drag.
                collapsable={false}
                aria-hidden={index !== pageIndex}
                style={[styles.page, { left: index * width, width, height }]}
              >
                <DockPage pageIndex={index} slotFrames={slotFrames} />
              </View>
            ))}
          </Animated.View>
          {draggedButton && <DragLayer button={draggedButton} />}
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  page: { position: 'absolute' },
});
