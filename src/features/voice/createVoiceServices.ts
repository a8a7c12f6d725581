import { createDialCountdown, type DialCountdown, type DialCountdownDependencies } from './createDialCountdown';
import {
  createSpeechSupportService,
  type SpeechSupportDependencies,
  type SpeechSupportService,
} from './createSpeechSupportService';
import { createVoiceService, type VoiceDependencies, type VoiceService } from './createVoiceService';

export interface VoiceServices {
  dialCountdown: DialCountdown;
  speechSupport: SpeechSupportService;
  voice: VoiceService;
}

type Dependencies = DialCountdownDependencies &
  SpeechSupportDependencies &
  Omit<VoiceDependencies, keyof VoiceServices>;

/** Connects the parts of voice control, which share most of their dependencies. */
export function createVoiceServices(dependencies: Dependencies): VoiceServices {
  const dialCountdown = createDialCountdown(dependencies);
  const speechSupport = createSpeechSupportService(dependencies);
  return { dialCountdown, speechSupport, voice: createVoiceService({ ...dependencies, dialCountdown, speechSupport }) };
}
