import { totalMl } from './amount';
import type { Bottle } from './schemas/bottle';
import { isWithin, type TimeSpan } from './time';

type Feed = Pick<Bottle, 'id' | 'amountMl' | 'loggedAt'>;

export interface DaySummary<T extends Feed = Bottle> {
  day: TimeSpan;
  bottles: T[];
  totalMl: number;
}

/** The id breaks ties, so that every surface names the same last bottle. */
export function newestFirst<T extends Feed>(bottles: readonly T[]): T[] {
  return bottles
    .map((bottle) => ({ bottle, instant: Date.parse(bottle.loggedAt) }))
    .sort((a, b) => b.instant - a.instant || (a.bottle.id < b.bottle.id ? 1 : -1))
    .map(({ bottle }) => bottle);
}

export function summarizeDay<T extends Feed>(bottles: readonly T[], day: TimeSpan): DaySummary<T> {
  const onDay = bottles.filter((bottle) => isWithin(Date.parse(bottle.loggedAt), day));
  return { day, bottles: onDay, totalMl: totalMl(onDay) };
}
