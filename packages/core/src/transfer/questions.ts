import type { Unit } from '../schemas/fields';
import type { TableRow } from './readTable';
import type { DateOrder, WrittenTime } from './writtenTime';

export interface ImportAnswers {
  child?: string;
  dateOrder?: DateOrder;
  unit?: Unit;
}

export type ImportQuestion =
  | { about: 'child'; children: string[] }
  | { about: 'dateOrder' | 'unit'; line: number; value: string };

export interface TimedRow {
  row: TableRow;
  time: WrittenTime;
}

export function childKey(name = ''): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function childrenIn(rows: TableRow[]): string[] {
  const spellings = new Set(rows.map(({ child }) => child ?? ''));
  spellings.delete('');
  return [...new Map([...spellings].map((name) => [childKey(name), name])).values()];
}

/** One date such as 14/11 settles the order for the whole file, unless another contradicts it. */
export function settleDateOrder(
  timed: TimedRow[],
  isMonthFirst: boolean,
  answer: DateOrder | undefined,
): DateOrder | ImportQuestion {
  const clocks = timed.map(({ time }) => time.wallClock);
  const needsDayFirst = clocks.some(({ dmy, mdy }) => dmy !== null && mdy === null);
  const needsMonthFirst = clocks.some(({ dmy, mdy }) => mdy !== null && dmy === null);
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? 'dmy' : 'mdy';

  const open = timed.find(({ time }) => time.wallClock.dmy !== time.wallClock.mdy)?.row;
  // Without its slashes, the date was rewritten by something else than the app.
  if (!open || (isMonthFirst && open.time.includes('/'))) return 'mdy';
  return answer ?? { about: 'dateOrder', line: open.line, value: open.time };
}
