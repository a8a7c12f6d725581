import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { SWIPE_ACTIVATION_DISTANCE } from './gestureThresholds';

/** In dp, counted from the point of activation. */
const MIN_SWIPE_DISTANCE = 40;

export interface VerticalSwipeHandlers {
  onSwipeDown?: () => void;
  onSwipeUp?: () => void;
}

/** Recognizes a vertical swipe even without a handler, so that it never presses the button on which it started. */
export function useVerticalSwipe({ onSwipeDown, onSwipeUp }: VerticalSwipeHandlers, isEnabled: boolean): PanGesture {
  return usePanGesture({
    testID: 'vertical-swipe',
    enabled: isEnabled,
    activeOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    runOnJS: true,
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled && Math.abs(translationY) >= MIN_SWIPE_DISTANCE) {
        const handleSwipe = translationY > 0 ? onSwipeDown : onSwipeUp;
        handleSwipe?.();
      }
    },
  });
}
