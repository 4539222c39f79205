import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as uuid } from 'uuid';

export interface SeededRandom {
  /** A whole number from 0 up to, but not including, the limit. */
  below: (limit: number) => number;
  pick: <T>(items: readonly T[]) => T;
  uuid: () => string;
}

/** The same seed gives the same run. */
export function seededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const below = (limit: number): number => uniformInt(generator, 0, limit - 1);
  return {
    below,
    pick: <T>(items: readonly T[]) => items[below(items.length)] as T,
    uuid: () => uuid({ random: Uint8Array.from({ length: 16 }, () => below(256)) }),
  };
}
