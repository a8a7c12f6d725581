import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so a flag or a family emoji counts as one. */
export const MAX_LABEL_LENGTH = 24;

export function getLabelLength(label: string): number {
  return countGraphemes(label);
}

/**
 * Returns the label after the user changed the text from `previousLabel` to `typedLabel`. A full label accepts no
 * insertion, because truncating would drop its end when the user types in the middle.
 */
export function limitLabel(typedLabel: string, previousLabel: string): string {
  const graphemes = collectGraphemes(typedLabel);
  if (graphemes.length > MAX_LABEL_LENGTH && getLabelLength(previousLabel) === MAX_LABEL_LENGTH) {
    return previousLabel;
  }
  return graphemes.slice(0, MAX_LABEL_LENGTH).join('');
}
