/** Matches "(Westf.)", "/Ruhr", ", Stadt", "am Inn" and "a.d. Fulda", up to the end of the name. */
const SUFFIX_PATTERN = /(?<=\S)(\s*[(/,]|\s(am|an|auf|bei|im|in|ob|vor|unter)\s|\s[abiv]\.).*$/;

/** Reduces a place name to what sources agree on: no case, accents, punctuation or distinguishing suffix. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(SUFFIX_PATTERN, '')
    .replaceAll('ß', 'ss')
    .replaceAll(/\bsankt\b/g, 'st')
    .replaceAll(/[^\p{Letter}\p{Number}]/gu, '');
}
