import type { Bottle } from './schemas/bottle';

/** What a parent can enter or correct. */
export type BottleDetails = Pick<Bottle, 'amountMl' | 'loggedAt' | 'note'>;
export type BottleChanges = Partial<BottleDetails & Pick<Bottle, 'deletedAt'>>;

export function createBottle(
  { id, amountMl, loggedAt, note, source }: BottleDetails & Pick<Bottle, 'id' | 'source'>,
  now: number,
): Bottle {
  const createdAt = new Date(now).toISOString();
  return { id, amountMl, loggedAt, note, source, createdAt, updatedAt: createdAt, deletedAt: null };
}

/** updatedAt always advances, even if the clock doesn't, because `isEdited` relies on it. */
export function reviseBottle(bottle: Bottle, changes: BottleChanges, now: number): Bottle {
  const updatedAt = Math.max(now, Date.parse(bottle.updatedAt) + 1);
  return { ...bottle, ...changes, updatedAt: new Date(updatedAt).toISOString() };
}

export function isEdited(bottle: Bottle): boolean {
  return bottle.updatedAt !== bottle.createdAt;
}

export function isLive(bottle: Bottle): boolean {
  return bottle.deletedAt === null;
}
