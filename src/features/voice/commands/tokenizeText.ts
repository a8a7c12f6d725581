import { deburr } from 'es-toolkit/string';

const APOSTROPHES_AND_FORMAT_CHARACTERS = /['’‘ʼ`´\u00AD\u200C\u200D\u2060]|\uFE0F/g;

/** NFKC would turn these into plain digits, so that "1²" became 12. */
const SUPERSCRIPT_AND_SUBSCRIPT_DIGITS = /[¹²³⁰⁴-⁹₀-₉]/g;

/** A minus sign as in "-3" or "- 3", or a leading decimal mark as in ".5". The hyphen in "Radio-1" is neither. */
const SIGNS = /(^|[\s"„“«»(])(?:[-‐-—](?=[a-z]|\s?\d)|[.,](?=\d))/g;

/** A word, a run of digits, or a symbol. Unicode counts the listed symbols as punctuation. */
const TOKENS = /[\p{L}\p{M}]+|\p{N}+|[\p{S}%‰#§@*&′]/gu;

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
    .toLowerCase();
  return deburr(normalizedText).replace(SIGNS, '$1−').match(TOKENS) ?? [];
}

/** Spells "Zurück" as "zurueck". The reverse mapping would be unsafe: it turns "toe" into "to". */
export function transliterateUmlauts(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöü]/g, (umlaut) => UMLAUT_TRANSLITERATIONS[umlaut] ?? umlaut);
}
