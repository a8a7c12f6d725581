import { createStore } from 'zustand/vanilla';

import type { DeviceInfo } from '../../platform/DeviceInfo';
import type { RecognizerSupport, SpeechRecognizer } from '../../platform/SpeechRecognizer';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';
import type { Language } from '../settings/Settings';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import { chooseLocale, type LocaleEnvironment } from './recognition/speechLocales';

type SpeechSupportState = RecognizerSupport & LocaleEnvironment;

/** The phone's recognizer and its offline packs. No method rejects. */
export interface SpeechSupportService {
  /** Holds the result of the last `refreshSupport`. */
  store: ReadonlyStore<SpeechSupportState>;
  refreshSupport: () => Promise<void>;
  downloadPack: (language: Language) => Promise<void>;
}

interface Dependencies {
  deviceInfo: DeviceInfo;
  speechRecognizer: SpeechRecognizer;
  errors: ErrorReporter;
  notices: NoticeService;
}

export function createSpeechSupportService(dependencies: Dependencies): SpeechSupportService {
  const { deviceInfo, speechRecognizer, errors, notices } = dependencies;
  const store = createStore<SpeechSupportState>(() => ({ isInstalled: true, offlineLocales: [], regionCode: null }));

  async function refreshSupport(): Promise<void> {
    await errors.runGuarded(async () => {
      store.setState({ ...(await speechRecognizer.getSupport()), regionCode: deviceInfo.getLocale().regionCode });
    });
  }

  async function downloadPack(language: Language): Promise<void> {
    const locale = chooseLocale(language, store.getState());
    notices.showNotice({ code: 'speechPackRequested' });
    await errors.runGuarded(() => speechRecognizer.downloadOfflinePack(locale), 'speechPackFailed');
    await refreshSupport();
  }

  return { store, refreshSupport, downloadPack };
}
