import { useStore } from 'zustand';

import { isVoiceActive } from '../../features/voice/VoiceState';
import { useServices } from '../../services/ServicesContext';

export function useIsVoiceActive(): boolean {
  return useStore(useServices().voice.store, isVoiceActive);
}
