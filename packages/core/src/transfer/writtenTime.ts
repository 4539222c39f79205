import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export type DateOrder = 'dmy' | 'mdy';

/** A wall-clock time is held as the instant at which a clock in UTC would show it. */
export interface WrittenTime {
  /** Null where that order gives no real date. The two are equal where the order doesn't matter. */
  wallClock: Record<DateOrder, number | null>;
  offsetMs: number | null;
}

const LONGEST_TIME_TEXT = 80;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const UNREADABLE: WrittenTime = { wallClock: { dmy: null, mdy: null }, offsetMs: null };

// English, Spanish, German and French, without accents.
const MONTHS = [
  'jan|ene',
  'feb|fev',
  'mar|mrz',
  'apr|abr|avr',
  'may|mai',
  'jun|juin',
  'jul|juil',
  'aug|ago|aou',
  'sep',
  'oct|okt',
  'nov',
  'dec|dic|dez',
].map((starts) => new RegExp(`^(${starts})`));

const CLOCK =
  /[\s,t](\d{1,2})(?:[:.h](\d\d)(?:[:.](\d\d(?:[.,]\d+)?))?)? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h)? ?(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d\d)?)?$/;

function midnight(year = '', month = '', day = ''): number | null {
  if (!/^(\d\d|199\d|2\d{3})$/.test(year)) return null;
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), Number(month) - 1, Number(day)));
  const isReal = date.getUTCMonth() + 1 === Number(month) && date.getUTCDate() === Number(day);
  return isReal ? date.getTime() : null;
}

function readDate(text: string, order: DateOrder): number | null {
  const [first = '', second, third, extra] = text.match(/\d+/g) ?? [];
  if (extra !== undefined) return null;
  if (third !== undefined) {
    if (first.length === 4) return midnight(first, second, third);
    return order === 'dmy' ? midnight(third, second, first) : midnight(third, first, second);
  }
  // The last such word, since "martes" and "mardi" begin like March.
  const month = (text.match(/[a-z]+/g) ?? [])
    .map((word) => String(MONTHS.findIndex((pattern) => pattern.test(word)) + 1))
    .filter((number) => number !== '0')
    .pop();
  return first.length === 4 ? midnight(first, month, second) : midnight(second, month, first);
}

function readTimeOfDay([, hourText, minuteText, secondText, half]: RegExpExecArray): number | null {
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  const second = Number(secondText?.replace(',', '.') ?? 0);
  if ((!minuteText && !half) || hour > (half ? 12 : 23) || minute > 59 || second >= 60) return null;
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return hours * HOUR_MS + minute * MINUTE_MS + Math.round(second * 1000);
}

export function readWrittenTime(written: string): WrittenTime {
  if (written.length > LONGEST_TIME_TEXT) return UNREADABLE;
  const text = written
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();

  if (/^[3-6]\d{4}[.,]\d+$/.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    const wallClock = SPREADSHEET_DAY_ZERO + seconds * 1000;
    return { wallClock: { dmy: wallClock, mdy: wallClock }, offsetMs: null };
  }

  const clock = CLOCK.exec(text);
  const timeOfDay = clock && readTimeOfDay(clock);
  if (!clock || timeOfDay === null) return UNREADABLE;

  const inOrder = (order: DateOrder): number | null => {
    const date = readDate(text.slice(0, clock.index), order);
    return date === null ? null : date + timeOfDay;
  };
  const [utc, sign, hours = 0, minutes = 0] = clock.slice(5);
  const offsetMs =
    (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
  return {
    wallClock: { dmy: inOrder('dmy'), mdy: inOrder('mdy') },
    offsetMs: (utc ?? sign) ? offsetMs : null,
  };
}
