import type { AudioMode, AudioModeSource } from '../../src/platform/AudioModeSource';

import { createEmitter } from './createEmitter';

export interface FakeAudioModeSource extends AudioModeSource {
  setAudioMode: (audioMode: AudioMode) => void;
  getListenerCount: () => number;
}

export function createFakeAudioModeSource(): FakeAudioModeSource {
  const modeChanges = createEmitter<[AudioMode]>();
  let currentMode: AudioMode = 'normal';

  return {
    getAudioMode: () => currentMode,
    subscribeToAudioMode: modeChanges.addListener,
    setAudioMode(audioMode) {
      currentMode = audioMode;
      modeChanges.emitEvent(audioMode);
    },
    getListenerCount: modeChanges.getListenerCount,
  };
}
