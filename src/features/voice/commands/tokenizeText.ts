import { deburr } from 'es-toolkit/string';

const APOSTROPHES_AND_FORMAT_CHARACTERS = /['’‘ʼ`´\u00AD\u200C\u200D\u2060]|\uFE0F/g;

/** NFKC would turn these into plain digits, so that "1²" became 12. */
const SUPERSCRIPT_AND_SUBSCRIPT_DIGITS = /[¹²³⁰⁴-⁹₀-₉]/g;

/** Unlike a dash, Unicode counts it as a symbol. */
const MINUS_SIGN = '\u2212';

const DASHES = /[‐-—]/g;

/** As in "-3", "- 3", "/3" and ".5". The dashes in "Radio-1" and "Radio - 1" are punctuation. */
const LEADING_SIGNS = /(?<=^|[\s"„“«»(])(?:-(?=\w)|[.,/](?=\d))|^\s*-(?=\s+\d)/g;

/** As in "3-" and the price "3,-". */
const TRAILING_SIGNS = /(?<=\d[.,]?)[-/](?!\w)/g;

/** A word, a run of digits, or a symbol. Unicode counts the listed symbols as punctuation. */
const TOKENS = /[\p{L}\p{M}]+|\p{N}+|[\p{S}%‰‱#§@*&′\\]/gu;

const UMLAUT_TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/**
 * Splits `text` into lower-case tokens without accents. Punctuation is dropped. A sign or symbol stays as a token of
 * its own, so that "3%" and "-3" differ from "3".
 */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .replace(APOSTROPHES_AND_FORMAT_CHARACTERS, '')
    .replace(SUPERSCRIPT_AND_SUBSCRIPT_DIGITS, '^$&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(DASHES, '-');
  return (
    deburr(normalizedText).replace(LEADING_SIGNS, MINUS_SIGN).replace(TRAILING_SIGNS, MINUS_SIGN).match(TOKENS) ?? []
  );
}

/** Spells "Zurück" as "zurueck". The reverse mapping would be unsafe: it turns "toe" into "to". */
export function transliterateUmlauts(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöü]/g, (umlaut) => UMLAUT_TRANSLITERATIONS[umlaut] ?? umlaut);
}
