import { isLive } from '@milkmark/core';
import { z } from 'zod/v3';
import type { DayRecord } from './dayRecord';
import type { UtcDay } from './format';

const DAYS_PER_BLOCK = 512;

/** One bit a day, as hexadecimal by block number: about 100 bytes for a year of history. */
const daySetSchema = z.record(z.string().regex(/^-?\d+$/), z.string().regex(/^[0-9a-f]+$/));
type DaySet = z.infer<typeof daySetSchema>;

export const dayIndexSchema = z.object({ used: daySetSchema, withTombstones: daySetSchema });
export type DayIndex = z.infer<typeof dayIndexSchema>;

export const EMPTY_INDEX: DayIndex = { used: {}, withTombstones: {} };

function withMembership(set: DaySet, day: UtcDay, isMember: boolean): DaySet {
  const block = Math.floor(day / DAYS_PER_BLOCK);
  const bit = 1n << BigInt(day - block * DAYS_PER_BLOCK);
  const before = BigInt(`0x${set[block] ?? '0'}`);
  const after = isMember ? before | bit : before & ~bit;
  return after === before ? set : { ...set, [block]: after.toString(16) };
}

/** Returns the same index when it is already right about the day. */
export function indexDay(index: DayIndex, day: UtcDay, record: DayRecord): DayIndex {
  const isUsed = record.bottles.length + record.deliveries.length > 0;
  const used = withMembership(index.used, day, isUsed);
  const withTombstones = withMembership(index.withTombstones, day, !record.bottles.every(isLive));
  const isUnchanged = used === index.used && withTombstones === index.withTombstones;
  return isUnchanged ? index : { used, withTombstones };
}

export function* daysNewestFirst(set: DaySet): Generator<UtcDay> {
  const blocks = Object.entries(set).sort(([a], [b]) => Number(b) - Number(a));
  for (const [block, hex] of blocks) {
    const bits = BigInt(`0x${hex}`).toString(2);
    const newest = Number(block) * DAYS_PER_BLOCK + bits.length - 1;
    for (let at = bits.indexOf('1'); at >= 0; at = bits.indexOf('1', at + 1)) yield newest - at;
  }
}
