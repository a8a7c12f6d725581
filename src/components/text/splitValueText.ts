/** A unit or day period with the space before it, such as " ft" or " PM". */
const UNIT_PATTERN = /(\s[a-z/]+)/i;

interface ValuePart {
  text: string;
  isUnit: boolean;
}

export function splitValueText(text: string): ValuePart[] {
  return text
    .split(UNIT_PATTERN)
    .filter((part) => part !== '')
    .map((part) => ({ text: part, isUnit: UNIT_PATTERN.test(part) }));
}
