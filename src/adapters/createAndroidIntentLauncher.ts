import { intentsModule } from '../../modules/car-dock/src/IntentsModule';
import type { IntentLauncher } from '../platform/IntentLauncher';

const VOICE_COMMAND_ACTION = 'android.intent.action.VOICE_COMMAND';
const VOICE_SEARCH_ACTION = 'android.speech.action.WEB_SEARCH';

export function createAndroidIntentLauncher(): IntentLauncher {
  return {
    describeIntent: (intentUri) => intentsModule.describeIntent(intentUri),

    startIntent: (intentUri, flags) => intentsModule.startIntent(intentUri, flags),

    startVoiceCommand: async () =>
      (await intentsModule.startAction(VOICE_COMMAND_ACTION)) || intentsModule.startAction(VOICE_SEARCH_ACTION),

    resolveUriHandler: (uri) => intentsModule.resolveUriHandler(uri),

    openUri: (uri, packageName) => intentsModule.openUri(uri, packageName),
  };
}
