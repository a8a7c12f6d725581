import { tokenizeText, transliterateUmlauts } from './tokenizeText';

/** Its keys are tokens joined by single spaces. */
export type PhraseMap<Value> = ReadonlyMap<string, Value>;

/** Adds a phrase with an umlaut in both spellings: "fünf" as "funf" and "fuenf". */
export function createPhraseMap<Value>(
  entries: readonly (readonly [phrases: readonly string[], value: Value])[],
): PhraseMap<Value> {
  return new Map(
    entries.flatMap(([phrases, value]) =>
      [...phrases, ...phrases.map(transliterateUmlauts)].map((phrase) => [tokenizeText(phrase).join(' '), value]),
    ),
  );
}
