import { compact, uniq } from 'es-toolkit/array';

import { MAX_BUTTONS_PER_PAGE } from '../../settings/Settings';

import { NUMBER_WORDS } from './numberWords';
import { KEYWORDS, SIMPLE_COMMANDS } from './vocabulary';

/** Returns the phrases that the recognizer should favour: both languages' commands, and `buttonLabels`. */
export function listBiasingPhrases(buttonLabels: readonly string[]): string[] {
  return uniq([
    ...[...SIMPLE_COMMANDS, ...KEYWORDS].flatMap(([phrases]) => phrases),
    ...NUMBER_WORDS.slice(1, MAX_BUTTONS_PER_PAGE + 1).flat(),
    ...compact(buttonLabels),
  ]);
}
