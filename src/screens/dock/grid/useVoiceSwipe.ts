import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { useServices } from '../../../services/ServicesContext';

import { SWIPE_ACTIVATION_DISTANCE } from './gestureThresholds';

/** In dp, counted from the point of activation. */
const MIN_SWIPE_DISTANCE = 40;

/** A swipe down starts voice control, and a swipe up stops it. */
export function useVoiceSwipe(isEnabled: boolean): PanGesture {
  const { voice } = useServices();

  return usePanGesture({
    testID: 'vertical-swipe',
    enabled: isEnabled,
    activeOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    runOnJS: true,
    onDeactivate: ({ translationY, canceled }) => {
      if (canceled || Math.abs(translationY) < MIN_SWIPE_DISTANCE) {
        return;
      }
      if (translationY > 0) {
        void voice.startListening();
      } else {
        voice.stopListening();
      }
    },
  });
}
