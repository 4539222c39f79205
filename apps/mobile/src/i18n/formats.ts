import {
  AMOUNT_SCALES,
  formatAmount,
  formatElapsed,
  isWithin,
  localDay,
  toShownValue,
  toStoredMl,
  type Elapsed,
  type Unit,
} from '@milkmark/core';
import type { TFunction } from 'i18next';
import type { Region } from '../services/RegionService';

type FormatInstant = (instant: number) => string;
type FormatAmount = (amountMl: number, unit: Unit) => string;

export interface Formats {
  amountNumber: FormatAmount;
  amount: FormatAmount;
  spokenAmount: FormatAmount;
  amountLimits: (unit: Unit) => { min: string; max: string };
  elapsed: (elapsed: Elapsed) => string;
  spokenElapsed: (elapsed: Elapsed) => string;
  /** What stands before and after the time since: "ago" leads in some languages. */
  wordsAroundElapsed: string[];
  clockTime: FormatInstant;
  weekday: FormatInstant;
  shortDate: FormatInstant;
  dateWithYear: FormatInstant;
  spokenDate: FormatInstant;
  /** "Today", "Yesterday" or the date. */
  dayName: (instant: number, now: number) => string;
  dayAndTime: (instant: number, now: number) => string;
}

/** Formatters are costly and fix their zone when made, so make these once for each region. */
export function createFormats(t: TFunction, locale: string, region: Region): Formats {
  function dateFormat(options: Intl.DateTimeFormatOptions): FormatInstant {
    let formatter: Intl.DateTimeFormat | undefined;
    return (instant) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: region.timeZone });
      return formatter.format(instant);
    };
  }

  const formats: Formats = {
    amountNumber: (amountMl, unit) => formatAmount(amountMl, unit, region.decimalSeparator),
    amount: (amountMl, unit) => `${formats.amountNumber(amountMl, unit)} ${t(`unit.${unit}`)}`,
    spokenAmount: (amountMl, unit) =>
      t(`spoken.${unit}`, {
        count: toShownValue(amountMl, unit),
        number: formats.amountNumber(amountMl, unit),
      }),
    amountLimits: (unit) => ({
      min: formats.amountNumber(toStoredMl(AMOUNT_SCALES[unit].min, unit), unit),
      max: formats.amount(toStoredMl(AMOUNT_SCALES[unit].max, unit), unit),
    }),
    elapsed: (elapsed) => formatElapsed(elapsed, (count) => t('glance.days', { count })),
    spokenElapsed: (elapsed) => {
      const hours = elapsed.hours > 0 ? `${t('spoken.hours', { count: elapsed.hours })} ` : '';
      const underADay = hours + t('spoken.minutes', { count: elapsed.minutes });
      return t('glance.ago', { time: elapsed.days > 0 ? formats.elapsed(elapsed) : underADay });
    },
    wordsAroundElapsed: t('glance.ago', { time: '|' }).split('|'),
    clockTime: dateFormat(
      region.uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    ),
    weekday: dateFormat({ weekday: 'short' }),
    shortDate: dateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    dateWithYear: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    spokenDate: dateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    dayName: (instant, now) => {
      if (isWithin(instant, localDay(now))) return t('glance.today');
      if (isWithin(instant, localDay(now, -1))) return t('date.yesterday');
      const isThisYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
      return isThisYear ? formats.shortDate(instant) : formats.dateWithYear(instant);
    },
    dayAndTime: (instant, now) => `${formats.dayName(instant, now)}, ${formats.clockTime(instant)}`,
  };
  return formats;
}
