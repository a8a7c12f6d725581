import { audioModule } from '../../modules/car-dock/src/AudioModule';
import type { AudioOutput } from '../platform/AudioOutput';

export function createAndroidAudioOutput(): AudioOutput {
  return {
    async getState() {
      const { isMuted, ...state } = await audioModule.getState();
      return isMuted ? { ...state, volume: 0 } : state;
    },

    subscribeToChanges(listener) {
      const subscription = audioModule.addListener('onAudioChange', () => listener());
      return () => subscription.remove();
    },

    adjustVolume: (adjustment) => audioModule.adjustVolume(adjustment),

    setVolume: (volume) => audioModule.setVolume(volume),

    setSpeakerOn: (isOn) => audioModule.setSpeakerOn(isOn),
  };
}
