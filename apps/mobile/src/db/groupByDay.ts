import { utcDayOf, type UtcDay } from './format';

export function groupByDay<T>(
  items: readonly T[],
  instantOf: (item: T) => string,
): Map<UtcDay, T[]> {
  const groups = new Map<UtcDay, T[]>();
  for (const item of items) {
    const day = utcDayOf(instantOf(item));
    const group = groups.get(day);
    if (group) group.push(item);
    else groups.set(day, [item]);
  }
  return groups;
}
