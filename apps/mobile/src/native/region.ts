import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { RegionService } from '../services/RegionService';
import { onHint } from './hints';
import NativeMilkmark from './NativeMilkmark';

export const region: RegionService = {
  read() {
    // Hermes caches the zone, and React Native never tells it of a change.
    NativeMilkmark.resetTimeZone();
    return {
      languageTags: getLocales().map(({ languageTag }) => languageTag),
      country: getCountry(),
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
      uses24HourClock: uses24HourClock(),
      timeZone: getTimeZone(),
    };
  },
  onChange: (listener) => onHint('region', listener),
};
