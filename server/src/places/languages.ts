export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];
/** `auto` stands for the main language of the country. */
export type RequestedLanguage = Language | 'auto';
export type Translations = Partial<Record<Language, string>>;

/** Returns a country's most widely used language according to CLDR. It need not be one of `LANGUAGES`. */
export function getMainLanguage(countryCode: string): string {
  return new Intl.Locale('und', { region: countryCode }).maximize().language;
}

/** Collects the name for each language in which `getName` has one. */
export function collectTranslations(getName: (language: Language) => string | null | undefined): Translations {
  const translations: Translations = {};
  for (const language of LANGUAGES) {
    const name = getName(language);
    if (name) {
      translations[language] = name;
    }
  }
  return translations;
}
