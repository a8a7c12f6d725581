import type { RecognitionOptions } from '../../../platform/SpeechRecognizer';
import { LANGUAGES, type Language } from '../../settings/Settings';

/** The first region is the default. */
const SPEECH_REGIONS: Record<Language, readonly [string, ...string[]]> = {
  en: ['US', 'GB', 'AU', 'CA', 'IE', 'IN'],
  de: ['DE', 'AT', 'CH'],
};

export interface LocaleEnvironment {
  /** The phone's region. */
  regionCode: string | null;
  offlineLocales: readonly string[];
}

/** Prefers an installed offline pack of `language`, and then the variant of the phone's region. */
export function chooseLocale(language: Language, { regionCode, offlineLocales }: LocaleEnvironment): string {
  const regions = SPEECH_REGIONS[language];
  const regionalLocale = `${language}-${regions.find((region) => region === regionCode) ?? regions[0]}`;
  if (offlineLocales.includes(regionalLocale)) {
    return regionalLocale;
  }
  return offlineLocales.find((locale) => locale.startsWith(`${language}-`)) ?? regionalLocale;
}

export function chooseLocaleOptions(
  language: Language,
  environment: LocaleEnvironment,
): Omit<RecognitionOptions, 'biasingPhrases'> {
  const locale = chooseLocale(language, environment);
  const allLocales = LANGUAGES.map((switchLanguage) => chooseLocale(switchLanguage, environment));
  // Android switches only between languages whose packs are installed.
  const canSwitch = allLocales.every((switchLocale) => environment.offlineLocales.includes(switchLocale));
  return {
    locale,
    isOnDevice: environment.offlineLocales.includes(locale),
    switchLocales: canSwitch ? allLocales : [],
  };
}
