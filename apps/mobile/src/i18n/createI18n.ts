// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { TRANSLATIONS, type Language } from './translations';

/** `locale` adds the region to the language, so that numbers in a text follow the region. */
export function createI18n(language: Language, locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
