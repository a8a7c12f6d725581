import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioOutput, VolumeAdjustment } from '../../src/platform/AudioOutput';

import { createEmitter } from './createEmitter';

export const MAX_VOLUME_INDEX = 10;

interface FakeAudioState {
  /** 0 to `MAX_VOLUME_INDEX`. Muting leaves it unchanged. */
  volumeIndex: number;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isHeadsetConnected: boolean;
  isMusicOnlyDeviceConnected: boolean;
  /** Makes `setSpeakerOn` have no effect, as during a call that the phone app routes. */
  isSpeakerLocked: boolean;
}

export interface FakeAudioOutput extends AudioOutput {
  store: StoreApi<FakeAudioState>;
  getListenerCount: () => number;
}

const VOLUME_UPDATES: Record<VolumeAdjustment, (state: FakeAudioState) => Partial<FakeAudioState>> = {
  raise: ({ volumeIndex }) => ({ volumeIndex: Math.min(volumeIndex + 1, MAX_VOLUME_INDEX), isMuted: false }),
  lower: ({ volumeIndex }) => ({ volumeIndex: Math.max(volumeIndex - 1, 0) }),
  mute: () => ({ isMuted: true }),
  unmute: () => ({ isMuted: false }),
};

export function createFakeAudioOutput(): FakeAudioOutput {
  const store = createStore<FakeAudioState>(() => ({
    volumeIndex: 5,
    isMuted: false,
    isSpeakerOn: false,
    isHeadsetConnected: false,
    isMusicOnlyDeviceConnected: false,
    isSpeakerLocked: false,
  }));
  const changes = createEmitter();
  store.subscribe(() => changes.emitEvent());

  return {
    store,
    async getState() {
      const { volumeIndex, isMuted, isSpeakerOn, isHeadsetConnected, isMusicOnlyDeviceConnected } = store.getState();
      return {
        volume: isMuted ? 0 : volumeIndex / MAX_VOLUME_INDEX,
        isSpeakerOn,
        isHeadsetConnected,
        isMediaDeviceConnected: isHeadsetConnected || isMusicOnlyDeviceConnected,
      };
    },
    subscribeToChanges: changes.addListener,
    adjustVolume: async (adjustment) => store.setState(VOLUME_UPDATES[adjustment]),
    setVolume: async (volume) => store.setState({ volumeIndex: Math.round(volume * MAX_VOLUME_INDEX), isMuted: false }),
    async setSpeakerOn(isSpeakerOn) {
      if (!store.getState().isSpeakerLocked) {
        store.setState({ isSpeakerOn });
      }
    },
    getListenerCount: changes.getListenerCount,
  };
}
