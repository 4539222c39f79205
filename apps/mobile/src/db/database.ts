import { HOUR_MS, isLive } from '@milkmark/core';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { daysNewestFirst } from './dayIndex';
import type { DayRecord } from './dayRecord';
import { utcDaysOver, type UtcDay } from './format';
import type { RootValues } from './rootValues';
import { createSerialQueue } from './serialQueue';
import { Transaction } from './Transaction';

/** No local day is longer, so this far around now covers today in every zone. */
const LONGEST_DAY_MS = 26 * HOUR_MS;
/** The widget and the watch can each undo one, and a last bottle must remain to be shown. */
const NEWEST_BOTTLES_KEPT = 3;

/** The part of the database that stays in memory: all that Home and the snapshot need. */
export interface WorkingSet {
  root: RootValues;
  days: ReadonlyMap<UtcDay, DayRecord>;
}

export type Transact = <T>(work: (transaction: Transaction) => T | Promise<T>) => Promise<T>;

async function readRecentDays(transaction: Transaction): Promise<Map<UtcDay, DayRecord>> {
  const { now } = transaction;
  const days = await transaction.readDays(
    utcDaysOver({ start: now - LONGEST_DAY_MS, end: now + LONGEST_DAY_MS }),
  );
  let found = 0;
  for (const day of daysNewestFirst(transaction.index.used)) {
    const record = await transaction.readDay(day);
    days.set(day, record);
    found += record.bottles.filter(isLive).length;
    if (found >= NEWEST_BOTTLES_KEPT) break;
  }
  return days;
}

/** Every read and change passes one queue. `onChange` hears only of what is safely stored. */
export function createDatabase(
  storage: KeyValueStorage,
  now: () => number,
  onChange: (workingSet: WorkingSet) => void,
): Transact {
  const enqueue = createSerialQueue();
  let held: WorkingSet | undefined;

  return (work) =>
    enqueue(async () => {
      const before = held;
      // After any failure, storage is the only thing to trust.
      held = undefined;

      const transaction = new Transaction(
        storage,
        now(),
        { ...before?.root },
        new Map(before?.days),
      );
      if (!before) await transaction.readRoot();
      const result = await work(transaction);
      const days = await readRecentDays(transaction);
      const wrote = await transaction.commit();

      held = { root: transaction.root, days };
      if (wrote || [...days.keys()].some((day) => !before?.days.has(day))) onChange(held);
      return result;
    });
}
