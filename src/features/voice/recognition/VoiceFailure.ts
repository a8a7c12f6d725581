import type { RecognitionErrorCode } from '../../../platform/SpeechRecognizer';

/** Why listening could not start or continue. It is also the reason code of the `voice_error` event. */
export type VoiceFailure = RecognitionErrorCode | 'notInstalled' | 'offline';
