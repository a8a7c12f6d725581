/** Indexed by value. */
const SMALL_NUMBER_WORDS = [
  ['zero', 'null'],
  ['one', 'eins'],
  ['two', 'zwei', 'zwo'],
  ['three', 'drei'],
  ['four', 'vier'],
  ['five', 'fünf'],
  ['six', 'sechs'],
  ['seven', 'sieben'],
  ['eight', 'acht'],
  ['nine', 'neun'],
  ['ten', 'zehn'],
  ['eleven', 'elf'],
  ['twelve', 'zwölf'],
  ['thirteen', 'dreizehn'],
  ['fourteen', 'vierzehn'],
  ['fifteen', 'fünfzehn'],
  ['sixteen', 'sechzehn'],
  ['seventeen', 'siebzehn'],
  ['eighteen', 'achtzehn'],
  ['nineteen', 'neunzehn'],
] as const;

const TENS_WORDS = [
  ['twenty', 'zwanzig'],
  ['thirty', 'dreißig'],
  ['forty', 'vierzig'],
  ['fifty', 'fünfzig'],
  ['sixty', 'sechzig'],
  ['seventy', 'siebzig'],
  ['eighty', 'achtzig'],
  ['ninety', 'neunzig'],
] as const;

/** 1 to 9 as they appear in a compound such as "einundzwanzig". */
const UNIT_WORDS = [['one', 'ein'] as const, ...SMALL_NUMBER_WORDS.slice(2, 10)];

/** The English and German words for 0 to 100, indexed by value. Only labels use those above 16. */
export const NUMBER_WORDS: readonly (readonly string[])[] = [
  ...SMALL_NUMBER_WORDS,
  ...TENS_WORDS.flatMap(([englishTens, germanTens]) => [
    [englishTens, germanTens],
    ...UNIT_WORDS.map(([englishUnit, germanUnit]) => [
      `${englishTens} ${englishUnit}`,
      `${germanUnit}und${germanTens}`,
    ]),
  ]),
  ['hundred', 'one hundred', 'hundert', 'einhundert'],
];

/** 1 to 16. */
export const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi'.split(' ');
