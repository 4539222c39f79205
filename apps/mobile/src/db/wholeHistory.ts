import type { Bottle } from '@milkmark/core';
import { inBatches, type Pace } from '@milkmark/core/transfer';
import { daysNewestFirst } from './dayIndex';
import type { DayRecord } from './dayRecord';
import type { UtcDay } from './format';
import { groupByDay } from './groupByDay';
import type { Transaction } from './Transaction';

const DAYS_PER_BATCH = 30;

function visitDays(
  transaction: Transaction,
  days: Iterable<UtcDay>,
  pace: Pace,
  visit: (record: DayRecord, day: UtcDay) => void,
): Promise<void> {
  return inBatches([...days], DAYS_PER_BATCH, pace, async (batch) => {
    (await transaction.readDays(batch)).forEach(visit);
  });
}

/** Tombstones included. Only export and import may pay for this. */
export async function readEveryBottle(transaction: Transaction, pace: Pace): Promise<Bottle[]> {
  const days: Bottle[][] = [];
  await visitDays(transaction, daysNewestFirst(transaction.index.used), pace, ({ bottles }) =>
    days.push(bottles),
  );
  return days.flat();
}

/** The caller vouches that none of their ids is stored yet. */
export function addBottles(transaction: Transaction, added: Bottle[], pace: Pace): Promise<void> {
  const byDay = groupByDay(added, ({ loggedAt }) => loggedAt);
  return visitDays(transaction, byDay.keys(), pace, (record, day) => {
    transaction.writeDay(day, { ...record, bottles: record.bottles.concat(byDay.get(day) ?? []) });
  });
}

export function removeBottles(
  transaction: Transaction,
  removed: Bottle[],
  pace: Pace,
): Promise<void> {
  const ids = new Set(removed.map(({ id }) => id));
  const days = groupByDay(removed, ({ loggedAt }) => loggedAt).keys();
  return visitDays(transaction, days, pace, (record, day) => {
    transaction.writeDay(day, {
      ...record,
      bottles: record.bottles.filter(({ id }) => !ids.has(id)),
    });
  });
}
