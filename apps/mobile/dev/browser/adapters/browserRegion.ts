import type { RegionService } from '../../../src/services/RegionService';

export const browserRegion: RegionService = {
  read() {
    const { language, languages } = navigator;
    const { hour12, timeZone } = new Intl.DateTimeFormat(language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      languageTags: [...languages],
      country: new Intl.Locale(language).region,
      decimalSeparator: (1.5).toLocaleString(language, { numberingSystem: 'latn' }).charAt(1),
      uses24HourClock: !hour12,
      timeZone,
    };
  },
  onChange(listener) {
    addEventListener('languagechange', listener);
    addEventListener('focus', listener);
  },
};
