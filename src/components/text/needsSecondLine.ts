import { estimateTextWidthEm } from './estimateTextWidthEm';

/** Text wraps only between words. If its first word is wider than `lineWidthEm`, it ends in an ellipsis instead. */
export function needsSecondLine(text: string, lineWidthEm: number): boolean {
  const [firstWord = '', ...otherWords] = text.split(/[\s/-]/);
  return (
    otherWords.length > 0 && estimateTextWidthEm(text) > lineWidthEm && estimateTextWidthEm(firstWord) <= lineWidthEm
  );
}
