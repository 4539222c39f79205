import type { Bottle } from '../schemas/bottle';
import { MINUTE_MS } from '../time';
import { isDerivedId } from './rowIds';

function minuteAndAmount({ loggedAt, amountMl }: Bottle): string {
  return `${Math.floor(Date.parse(loggedAt) / MINUTE_MS)}|${amountMl}`;
}

/**
 * The incoming bottles that aren't here yet. `stored` includes tombstones. A row that had no id
 * also counts as here if a bottle logged in Milkmark has its minute and amount.
 */
export function newBottlesAmong(incoming: Bottle[], stored: Bottle[]): Bottle[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const unmatched = new Map<string, number>();
  for (const bottle of stored) {
    if (isDerivedId(bottle.id) || incomingIds.has(bottle.id)) continue;
    const key = minuteAndAmount(bottle);
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  }

  return incoming.filter((bottle) => {
    if (storedIds.has(bottle.id)) return false;
    if (!isDerivedId(bottle.id)) return true;
    const key = minuteAndAmount(bottle);
    const twins = unmatched.get(key) ?? 0;
    if (twins > 0) unmatched.set(key, twins - 1);
    return twins === 0;
  });
}
