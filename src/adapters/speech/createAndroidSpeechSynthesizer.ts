import { speechOutputModule } from '../../../modules/car-dock/src/SpeechOutputModule';
import type { SpeechSynthesizer } from '../../platform/SpeechSynthesizer';

export function createAndroidSpeechSynthesizer(): SpeechSynthesizer {
  return {
    speakText: (text, languageCode) => speechOutputModule.speakText(text, languageCode),
    stopSpeaking: () => speechOutputModule.stopSpeaking(),
  };
}
