import {
  DAY_MS,
  isLive,
  newestFirst,
  reviseBottle,
  type Bottle,
  type BottleChanges,
  type TimeSpan,
} from '@milkmark/core';
import { daysNewestFirst } from './dayIndex';
import type { DayRecord } from './dayRecord';
import { utcDayOf, utcDaysOver, type UtcDay } from './format';
import type { Transaction } from './Transaction';

const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;

/** The time says which day's value holds the bottle. */
export type BottleRef = Pick<Bottle, 'id' | 'loggedAt'>;

export function liveBottlesOf(records: Iterable<DayRecord>): Bottle[] {
  return newestFirst([...records].flatMap((record) => record.bottles).filter(isLive));
}

/** Whole UTC days, so the result may reach a little past the span. */
export async function readBottlesAround(
  transaction: Transaction,
  span: TimeSpan,
): Promise<Bottle[]> {
  return liveBottlesOf((await transaction.readDays(utcDaysOver(span))).values());
}

/** Adds the bottle, or replaces the one with its id, so that a retry can't double it. */
export async function putBottle(transaction: Transaction, bottle: Bottle): Promise<void> {
  const day = utcDayOf(bottle.loggedAt);
  const record = await transaction.readDay(day);
  const others = record.bottles.filter(({ id }) => id !== bottle.id);
  transaction.writeDay(day, { ...record, bottles: [...others, bottle] });
}

/** Leaves no tombstone. */
export async function removeBottle(transaction: Transaction, ref: BottleRef): Promise<void> {
  const day = utcDayOf(ref.loggedAt);
  const record = await transaction.readDay(day);
  const bottles = record.bottles.filter(({ id }) => id !== ref.id);
  if (bottles.length < record.bottles.length) transaction.writeDay(day, { ...record, bottles });
}

async function findBottle(
  transaction: Transaction,
  id: string,
  days: Iterable<UtcDay>,
): Promise<Bottle | undefined> {
  for (const day of days) {
    const { bottles } = await transaction.readDay(day);
    const match = bottles.find((bottle) => bottle.id === id);
    if (match) return match;
  }
  return undefined;
}

/**
 * `bottle` may be stale. If it has moved to another day, a full scan finds it. If a widget or
 * watch undo removed it while its form was open, the change inserts it again.
 */
export async function changeBottle(
  transaction: Transaction,
  bottle: Bottle,
  changes: BottleChanges,
): Promise<void> {
  const current =
    (await findBottle(transaction, bottle.id, [utcDayOf(bottle.loggedAt)])) ??
    (await findBottle(transaction, bottle.id, daysNewestFirst(transaction.index.used))) ??
    bottle;
  await removeBottle(transaction, current);
  await putBottle(transaction, reviseBottle(current, changes, transaction.now));
}

export async function purgeTombstones(transaction: Transaction): Promise<void> {
  const cutoff = transaction.now - TOMBSTONE_LIFETIME_MS;
  const days = await transaction.readDays([...daysNewestFirst(transaction.index.withTombstones)]);
  for (const [day, record] of days) {
    const bottles = record.bottles.filter(
      ({ deletedAt }) => deletedAt === null || Date.parse(deletedAt) > cutoff,
    );
    if (bottles.length < record.bottles.length) transaction.writeDay(day, { ...record, bottles });
  }
}
