import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { startOfDay } from 'date-fns/startOfDay';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds from `start` up to, but not including, `end`. */
export interface TimeSpan {
  start: number;
  end: number;
}

export function toLocalIso(instant: number): string {
  return formatRFC3339(instant, { fractionDigits: 3 });
}

/** The local calendar day of an instant, or the one `daysLater` from it. */
export function localDay(instant: number, daysLater = 0): TimeSpan {
  const start = startOfDay(addDays(startOfDay(instant), daysLater));
  return { start: start.getTime(), end: startOfDay(addDays(start, 1)).getTime() };
}

export function isWithin(instant: number, span: TimeSpan): boolean {
  return instant >= span.start && instant < span.end;
}

export function middleOf({ start, end }: TimeSpan): number {
  return (start + end) / 2;
}

/** In local calendar days. */
export function daysBetween(earlier: number, later: number): number {
  return differenceInCalendarDays(later, earlier);
}
