import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

export const TRANSLATIONS = { en, es, de, fr } satisfies Record<string, typeof en>;

export type Language = keyof typeof TRANSLATIONS;

export function chooseLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map((tag) => tag.replace(/-.*/, ''));
  return codes.find((code): code is Language => code in TRANSLATIONS) ?? 'en';
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
