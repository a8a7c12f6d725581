import { once } from 'es-toolkit/function';

import { NUMBER_WORDS, ROMAN_NUMERALS } from './numberWords';
import { createPhraseMap } from './PhraseMap';
import { HOMOPHONES, KEYWORDS, SIMPLE_COMMANDS, type Keyword } from './vocabulary';
import type { SimpleCommandType } from './VoiceCommand';

/** Built on the first utterance rather than at the app's start. */
const getPhraseMaps = once(() => ({
  homophones: createPhraseMap(HOMOPHONES),
  keywords: createPhraseMap(KEYWORDS),
  numbers: createPhraseMap(NUMBER_WORDS.map((words, value) => [words, value])),
  simpleCommands: createPhraseMap(SIMPLE_COMMANDS),
}));

function buildPhraseKey(tokens: readonly string[]): string {
  return tokens.map((token) => getPhraseMaps().homophones.get(token) ?? token).join(' ');
}

export function parseSimpleCommand(tokens: readonly string[]): SimpleCommandType | undefined {
  return getPhraseMaps().simpleCommands.get(buildPhraseKey(tokens));
}

export function parseKeyword(token = ''): Keyword | undefined {
  return getPhraseMaps().keywords.get(buildPhraseKey([token]));
}

export function parseNumberWords(tokens: readonly string[]): number | undefined {
  return getPhraseMaps().numbers.get(buildPhraseKey(tokens));
}

export function parseRomanNumeral(token: string): number | undefined {
  return ROMAN_NUMERALS.includes(token) ? ROMAN_NUMERALS.indexOf(token) + 1 : undefined;
}

export function removeLeadingKeyword(tokens: readonly string[], keyword: Keyword): readonly string[] {
  return parseKeyword(tokens[0]) === keyword ? tokens.slice(1) : tokens;
}

export function removeTrailingKeyword(tokens: readonly string[], keyword: Keyword): readonly string[] {
  return parseKeyword(tokens.at(-1)) === keyword ? tokens.slice(0, -1) : tokens;
}
