import { createBottle, isEdited, queueEntryKey, type QueueEntry } from '@milkmark/core';
import type { DayRecord } from './dayRecord';
import { groupByDay } from './groupByDay';
import type { Transaction } from './Transaction';

/** Returns the same record when every entry had arrived before. */
function deliverToDay(record: DayRecord, entries: QueueEntry[], now: number): DayRecord {
  const bottles = new Map(record.bottles.map((bottle) => [bottle.id, bottle]));
  const deliveries = new Map(record.deliveries.map((delivery) => [delivery.id, delivery]));
  let hasNews = false;

  for (const { kind, log } of entries) {
    const earlier = deliveries.get(log.id);
    if (earlier && (kind === 'log' || earlier.undoDelivered)) continue;
    hasNews = true;
    deliveries.set(log.id, { ...log, delivered: true, undoDelivered: kind === 'undo' });

    const bottle = bottles.get(log.id);
    if (kind === 'log' && !bottle) bottles.set(log.id, createBottle({ ...log, note: null }, now));
    if (kind === 'undo' && bottle && !isEdited(bottle)) bottles.delete(log.id);
  }

  return hasNews
    ? { bottles: [...bottles.values()], deliveries: [...deliveries.values()] }
    : record;
}

/** A delivery stays under the log's original day, wherever an edit moves its bottle. */
export async function deliver(transaction: Transaction, entries: QueueEntry[]): Promise<void> {
  const entriesByDay = groupByDay(entries, ({ log }) => log.loggedAt);
  for (const [day, record] of await transaction.readDays([...entriesByDay.keys()])) {
    const merged = deliverToDay(record, entriesByDay.get(day) ?? [], transaction.now);
    if (merged !== record) transaction.writeDay(day, merged);
  }
}

export function deliveredKeysOf(records: Iterable<DayRecord>): string[] {
  const keys: string[] = [];
  for (const { deliveries } of records) {
    for (const { id, undoDelivered } of deliveries) {
      keys.push(queueEntryKey('log', id));
      if (undoDelivered) keys.push(queueEntryKey('undo', id));
    }
  }
  return keys;
}
