import { withTimeout } from 'es-toolkit/promise';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking } from 'react-native';

import type { SpeechRecognizer } from '../../platform/SpeechRecognizer';
import { getApiLevel } from '../getApiLevel';

import { buildStartOptions } from './buildStartOptions';
import { startNativeRecognition } from './startNativeRecognition';

const PACK_DOWNLOAD_API_LEVEL = 33;

/** The package settles the query only when the recognition service responds, and listening waits for it. */
const LOCALE_QUERY_TIMEOUT_MS = 3_000;

async function listOfflineLocales(): Promise<string[]> {
  try {
    const { installedLocales } = await withTimeout(
      () => ExpoSpeechRecognitionModule.getSupportedLocales({}),
      LOCALE_QUERY_TIMEOUT_MS,
    );
    return installedLocales;
  } catch {
    // Some recognizers reject this query although they work online.
    return [];
  }
}

async function downloadOfflinePack(locale: string): Promise<void> {
  // Without an on-device recognizer, the package's download throws on the main thread and crashes the app.
  if (getApiLevel() < PACK_DOWNLOAD_API_LEVEL || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
    await Linking.sendIntent('android.settings.VOICE_INPUT_SETTINGS');
    return;
  }
  await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
}

export function createAndroidSpeechRecognizer(): SpeechRecognizer {
  return {
    getSupport: async () => ({
      isInstalled: ExpoSpeechRecognitionModule.isRecognitionAvailable(),
      offlineLocales: await listOfflineLocales(),
    }),
    startRecognition: (options, listener) =>
      startNativeRecognition(buildStartOptions(options, getApiLevel()), listener),
    downloadOfflinePack,
  };
}
