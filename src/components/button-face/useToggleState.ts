import { useStore } from 'zustand';

import type { ActionType } from '../../features/buttons/ButtonAction';
import { useServices } from '../../services/ServicesContext';

/** Returns whether the phone's state that a button of `actionType` toggles is on, or undefined if it toggles none. */
export function useToggleState(actionType: ActionType): boolean | undefined {
  return useStore(useServices().audio.store, ({ isMuted, isSpeakerOn }) => {
    switch (actionType) {
      case 'mute':
        return isMuted;
      case 'speaker':
        return isSpeakerOn;
      default:
        return undefined;
    }
  });
}
