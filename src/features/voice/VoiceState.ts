export interface RecognizedPhrase {
  text: string;
  isUnderstood: boolean;
}

export interface VoiceState {
  /** `starting` covers the permission dialogs. `paused` lasts for a call, with the microphone released. */
  status: 'idle' | 'starting' | 'listening' | 'paused';
  lastPhrase: RecognizedPhrase | null;
}

export const IDLE_STATE: VoiceState = { status: 'idle', lastPhrase: null };

/** True while the overlay and the number badges are shown. */
export function isVoiceActive({ status }: VoiceState): boolean {
  return status === 'listening' || status === 'paused';
}
