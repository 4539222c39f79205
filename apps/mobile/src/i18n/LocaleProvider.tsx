import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Region } from '../services/RegionService';
import { createI18n } from './createI18n';
import { createFormats } from './formats';
import { chooseLanguage } from './translations';
import { FormatsContext } from './useFormats';

interface LocaleProviderProps {
  region: Region;
  children: ReactNode;
}

export function LocaleProvider({ region, children }: LocaleProviderProps): ReactNode {
  const { i18n, formats } = useMemo(() => {
    const language = chooseLanguage(region.languageTags);
    const locale = region.country ? `${language}-${region.country}` : language;
    const i18n = createI18n(language, locale);
    return { i18n, formats: createFormats(i18n.t, locale, region) };
  }, [region]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}
