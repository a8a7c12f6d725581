import { range } from 'es-toolkit/math';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { calculateSlotFrames, type Size } from '../../../features/buttons/gridLayout';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../services/useSetting';

import { DockPage } from './DockPage';
import type { SlotOverlayComponent } from './DockSlot';
import { usePageSwipe } from './usePageSwipe';
import { useVerticalSwipe, type VerticalSwipeHandlers } from './useVerticalSwipe';

interface Props extends Size, VerticalSwipeHandlers {
  slotOverlay?: SlotOverlayComponent;
}

/** Returns the current page, and its neighbours one deferred render later, so that a frame costs one page at most. */
function useMountedPageIndexes(pageIndex: number, pageCount: number): number[] {
  const deferredPageIndex = useDeferredValue<number | null>(pageIndex, null);
  return range(pageCount).filter(
    (index) => index === pageIndex || (deferredPageIndex !== null && Math.abs(index - deferredPageIndex) <= 1),
  );
}

export function DockPager({ width, height, slotOverlay, onSwipeDown, onSwipeUp }: Props): ReactNode {
  const pageIndex = useStore(useServices().navigation.store, (state) => state.pageIndex);
  const [pageCount] = useSetting('pageCount');
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  const slotFrames = useMemo(
    () => calculateSlotFrames(buttonsPerPage, { width, height }),
    [buttonsPerPage, width, height],
  );
  const mountedPageIndexes = useMountedPageIndexes(pageIndex, pageCount);
  const { gesture: pageSwipe, pagePosition } = usePageSwipe({ pageIndex, pageCount, pageWidth: width });
  const verticalSwipe = useVerticalSwipe({ onSwipeDown, onSwipeUp });
  const gesture = useCompetingGestures(pageSwipe, verticalSwipe);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -pagePosition.get() * width }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.viewport, { width, height }]}>
        <Animated.View style={[{ width: width * pageCount, height }, scrollStyle]}>
          {mountedPageIndexes.map((index) => (
            <View
              key={index}
              aria-hidden={index !== pageIndex}
              style={[styles.page, { left: index * width, width, height }]}
            >
              <DockPage pageIndex={index} slotFrames={slotFrames} slotOverlay={slotOverlay} />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  page: { position: 'absolute' },
});
