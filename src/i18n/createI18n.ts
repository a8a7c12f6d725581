// Hermes has no Intl.PluralRules, which Lingui needs for plural messages.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { setupI18n, type I18n } from '@lingui/core';

import { messages as germanMessages } from './locales/de';
import { messages as englishMessages } from './locales/en';

export function createI18n(): I18n {
  return setupI18n({ locale: 'en', messages: { en: englishMessages, de: germanMessages } });
}
