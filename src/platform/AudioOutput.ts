import type { Unsubscribe } from './Unsubscribe';

interface AudioOutputState {
  /** The media volume from 0 to 1. It is 0 while muted. */
  volume: number;
  /** Whether call audio is routed to the built-in speaker. */
  isSpeakerOn: boolean;
  /** Whether a wired, USB or Bluetooth device that can carry a call is connected. */
  isHeadsetConnected: boolean;
  /** Whether a headset or a music-only device, such as a Bluetooth adapter, is connected. */
  isMediaDeviceConnected: boolean;
}

/** `unmute` restores the volume from before `mute`, which is 0 if the user had lowered it to 0. */
export type VolumeAdjustment = 'raise' | 'lower' | 'mute' | 'unmute';

export interface AudioOutput {
  getState: () => Promise<AudioOutputState>;
  /** Reports that `volume` or `isSpeakerOn` may have changed. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
  /** Changes the media volume and shows the system's volume panel. */
  adjustVolume: (adjustment: VolumeAdjustment) => Promise<void>;
  /** Sets the media volume to the step nearest to `volume`, from 0 to 1. */
  setVolume: (volume: number) => Promise<void>;
  /** Only a request: Android applies it with a delay, and may ignore or revert it during a call. */
  setSpeakerOn: (isOn: boolean) => Promise<void>;
}
