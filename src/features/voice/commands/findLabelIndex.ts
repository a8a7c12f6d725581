import { uniq } from 'es-toolkit/array';

import { parseNumberWords, parseRomanNumeral, removeLeadingKeyword, removeTrailingKeyword } from './lexicon';
import { tokenizeText, transliterateUmlauts } from './tokenizeText';

/** Other symbols in a label, such as emoji and arrows, need not be spoken. */
const REQUIRED_TOKEN = /[\p{L}\p{N}+]/u;

const WRITTEN_FORMS_BY_WORD = new Map([
  ['plus', '+'],
  ['and', '&'],
  ['und', '&'],
  // The German default label of the stop button, which a recognizer may spell either way.
  ['stopp', 'stop'],
]);

/** As in the label "Volume -", the counterpart of "Volume +". */
const TRAILING_MINUS = /[-–−]$/;

const SPOKEN_KMH = /kilomet(?:er|re)s per hour|kilometer pro stunde|stundenkilometer/i;
const SPOKEN_MPH = /miles per hour|meilen pro stunde/i;

/** Abbreviates the speed units, because one of them is the default label of a speed button. */
function tokenizeLabel(text: string): string[] {
  const abbreviatedText = text.replace(SPOKEN_KMH, 'km/h').replace(SPOKEN_MPH, 'mph');
  return tokenizeText(abbreviatedText.replace('™', '').replace(TRAILING_MINUS, ' minus'));
}

/** A text matches a label if they agree with umlauts reduced to vowels, or with umlauts transliterated. */
const TOKENIZERS = [tokenizeLabel, (text: string) => tokenizeLabel(transliterateUmlauts(text))];

/** The first token is not read as a Roman numeral, so that "ten" does not open an app named X. */
function convertToWrittenForm(token: string, index: number): string {
  const value = parseNumberWords([token]) ?? (index > 0 ? parseRomanNumeral(token) : undefined);
  return value?.toString() ?? WRITTEN_FORMS_BY_WORD.get(token) ?? token;
}

/** Replaces each number word by digits and each spoken symbol by its character. */
function convertToWrittenForms(tokens: readonly string[]): string[] {
  const writtenForms: string[] = [];
  tokens.forEach((token, index) => {
    const compoundValue = parseNumberWords([tokens[index - 1] ?? '', token]);
    if (compoundValue === undefined) {
      writtenForms.push(convertToWrittenForm(token, index));
    } else {
      writtenForms.splice(-1, 1, String(compoundValue));
    }
  });
  return writtenForms;
}

/** Keeps a space only between digits, so that "you tube" equals "YouTube" but "1 2" differs from "12". */
function joinTokens(tokens: readonly string[]): string {
  return tokens.join(' ').replace(/(\d (?=\d))| /g, '$1');
}

/** The literal key lets "one drive" match "OneDrive"; the written key lets "radio one" match "Radio 1". */
function buildMatchKeys(tokens: readonly string[]): { literal: string; written: string } {
  return { literal: joinTokens(tokens), written: joinTokens(convertToWrittenForms(tokens)) };
}

/** Returns the parts of `tokens` that can be a label, most complete first: a label may itself start with "open". */
function listLabelCandidates(tokens: readonly string[]): (readonly string[])[] {
  const tokensAfterPlease = removeLeadingKeyword(tokens, 'please');
  const tokensAfterOpen = removeLeadingKeyword(tokensAfterPlease, 'open');
  const tokensAfterOpenPlease = removeLeadingKeyword(tokensAfterOpen, 'please');
  return [tokens, tokensAfterPlease, tokensAfterOpen, tokensAfterOpenPlease].flatMap((candidate) => [
    candidate,
    removeTrailingKeyword(candidate, 'please'),
  ]);
}

/** Returns the indexes of the labels that equal the first candidate with any match. An index can repeat. */
function listMatchingIndexes(transcriptTokens: readonly string[], labelTokens: readonly string[][]): number[] {
  const labelVariants = labelTokens.flatMap((tokens, index) => [
    { index, ...buildMatchKeys(tokens) },
    { index, ...buildMatchKeys(tokens.filter((token) => REQUIRED_TOKEN.test(token))) },
  ]);
  const matchingVariants = listLabelCandidates(transcriptTokens)
    .filter((candidate) => candidate.length > 0)
    .map(buildMatchKeys)
    .map((keys) => labelVariants.filter(({ literal, written }) => literal === keys.literal || written === keys.written))
    .find((variants) => variants.length > 0);
  return matchingVariants?.map(({ index }) => index) ?? [];
}

/** Returns the index of the one label that `transcript` names, or null if it names none or several. */
export function findLabelIndex(transcript: string, labels: readonly string[]): number | null {
  const [labelIndex = null, ...otherIndexes] = uniq(
    TOKENIZERS.flatMap((tokenize) => listMatchingIndexes(tokenize(transcript), labels.map(tokenize))),
  );
  return otherIndexes.length === 0 ? labelIndex : null;
}
