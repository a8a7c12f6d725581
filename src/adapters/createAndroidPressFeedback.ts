import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { audioModule } from '../../modules/car-dock/src/AudioModule';
import type { PressFeedback } from '../platform/PressFeedback';

export function createAndroidPressFeedback(): PressFeedback {
  return {
    playClick: () => audioModule.playClick(),

    // The strongest style, because the phone is clamped in a vibrating car.
    playVibration: () => impactAsync(ImpactFeedbackStyle.Heavy),
  };
}
