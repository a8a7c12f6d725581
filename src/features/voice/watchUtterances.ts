import { range } from 'es-toolkit/math';

import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { Language } from '../settings/Settings';
import { runStoreEffect } from '../state/runStoreEffect';

import { listBiasingPhrases } from './commands/listBiasingPhrases';
import type { SpeechSupportService } from './createSpeechSupportService';
import { listPageLabels, type PageDependencies } from './pageButtons';
import {
  runRecognitionLoop,
  type RecognitionLoopDependencies,
  type RecognitionLoopListener,
} from './recognition/runRecognitionLoop';
import { chooseLocaleOptions } from './recognition/speechLocales';

export interface ListeningDependencies extends PageDependencies, RecognitionLoopDependencies {
  speechSupport: SpeechSupportService;
}

/** Flat, so that the shallow comparison of `runStoreEffect` compares each label. */
type RecognitionInput = [language: Language, ...labels: string[]];

/**
 * Listens with the current language and labels until the returned function is called. It passes the labels of all
 * pages, so that a page change does not restart the recognizer.
 */
export function watchUtterances(dependencies: ListeningDependencies, listener: RecognitionLoopListener): Unsubscribe {
  const { buttons, settings, speechSupport } = dependencies;

  function selectInput(): RecognitionInput {
    const { language, pageCount } = settings.store.getState();
    return [language, ...range(pageCount).flatMap((pageIndex) => listPageLabels(dependencies, pageIndex))];
  }

  function startRecognitionLoop([language, ...labels]: RecognitionInput): Unsubscribe {
    const localeOptions = chooseLocaleOptions(language, speechSupport.store.getState());
    return runRecognitionLoop(dependencies, { ...localeOptions, biasingPhrases: listBiasingPhrases(labels) }, listener);
  }

  return runStoreEffect([buttons.store, settings.store], selectInput, startRecognitionLoop);
}
