import type { Unsubscribe } from './Unsubscribe';

/** `inCall` covers cellular and VoIP calls, from dialling until hanging up. */
export type AudioMode = 'normal' | 'ringing' | 'inCall';

/** The system's audio mode. It reveals the calls of every app and needs no permission. */
export interface AudioModeSource {
  getAudioMode: () => AudioMode;
  /** May report the same mode more than once. */
  subscribeToAudioMode: (listener: (audioMode: AudioMode) => void) => Unsubscribe;
}
