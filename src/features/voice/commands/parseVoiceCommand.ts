import { findLabelIndex } from './findLabelIndex';
import {
  parseKeyword,
  parseNumberWords,
  parseRomanNumeral,
  parseSimpleCommand,
  removeLeadingKeyword,
  removeTrailingKeyword,
} from './lexicon';
import { tokenizeText } from './tokenizeText';
import type { CommandContext, VoiceCommand } from './VoiceCommand';

/** Returns the number from 1 to `maxNumber` that `tokens` consists of, or null. */
function parseNumber(tokens: readonly string[], maxNumber: number): number | null {
  const [token, ...otherTokens] = tokens;
  if (token === undefined || otherTokens.length > 0) {
    return null;
  }
  const value = /^[1-9]\d*$/.test(token) ? Number(token) : (parseNumberWords(tokens) ?? parseRomanNumeral(token));
  return value !== undefined && value >= 1 && value <= maxNumber ? value : null;
}

/** Like `parseVoiceCommand`, but matches no label. */
export function parseFixedCommand(transcript: string, context: CommandContext): VoiceCommand | null {
  const tokens = removeTrailingKeyword(removeLeadingKeyword(tokenizeText(transcript), 'please'), 'please');

  const type = parseSimpleCommand(tokens);
  if (type) {
    return { type };
  }

  if (parseKeyword(tokens[0]) === 'page') {
    const pageNumber = parseNumber(tokens.slice(1), context.pageCount);
    return pageNumber === null ? null : { type: 'showPage', pageNumber };
  }

  // Without a keyword before it, "I" is the pronoun.
  if (tokens[0] === 'i') {
    return null;
  }

  const buttonNumber = parseNumber(removeLeadingKeyword(tokens, 'button'), context.buttonLabels.length);
  return buttonNumber === null ? null : { type: 'pressButton', buttonNumber };
}

function parseLabelCommand(transcript: string, { buttonLabels }: CommandContext): VoiceCommand | null {
  const labelIndex = findLabelIndex(transcript, buttonLabels);
  return labelIndex === null ? null : { type: 'pressButton', buttonNumber: labelIndex + 1 };
}

/** Returns the English or German command that the whole of `transcript` is, or null. Fixed commands win over labels. */
export function parseVoiceCommand(transcript: string, context: CommandContext): VoiceCommand | null {
  return parseFixedCommand(transcript, context) ?? parseLabelCommand(transcript, context);
}

/** True if any word of `transcript` is the command that cancels a dial. */
export function containsCancelWord(transcript: string): boolean {
  return tokenizeText(transcript).some((token) => parseSimpleCommand([token]) === 'cancelDial');
}
