import { createDialCountdown, type DialCountdown } from '../../features/voice/createDialCountdown';
import { createSpeechSupportService, type SpeechSupportService } from '../../features/voice/createSpeechSupportService';
import { createVoiceService, type VoiceService } from '../../features/voice/createVoiceService';
import { createVoiceTexts } from '../../i18n/createVoiceTexts';

import type { ActionServices } from './createActionServices';
import type { CoreDependencies } from './createCoreServices';
import type { DockModeServices } from './createDockModeServices';

export interface VoiceServices {
  dialCountdown: DialCountdown;
  speechSupport: SpeechSupportService;
  voice: VoiceService;
}

export function createVoiceServices(dependencies: CoreDependencies & ActionServices & DockModeServices): VoiceServices {
  const texts = createVoiceTexts(dependencies.i18n);
  const dialCountdown = createDialCountdown({ ...dependencies, texts });
  const speechSupport = createSpeechSupportService(dependencies);
  const voice = createVoiceService({ ...dependencies, texts, dialCountdown, speechSupport });

  return { dialCountdown, speechSupport, voice };
}
