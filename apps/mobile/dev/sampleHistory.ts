import { createBottle, DAY_MS, MINUTE_MS, toLocalIso, type Bottle } from '@milkmark/core';
import { seededRandom } from './seededRandom';

const BOTTLES_PER_DAY = 10;
const NOTES = ['Left a little, very sleepy', 'Formula', 'Fell asleep halfway', 'With vitamin D'];

/** Ordinary days that end about two hours before `now`, newest first. */
export function sampleHistory(count: number, now: number, seed = 1): Bottle[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, position) => {
    const instant =
      now - ((position + 1) * DAY_MS) / BOTTLES_PER_DAY + random.below(50) * MINUTE_MS;
    return createBottle(
      {
        id: random.uuid(),
        amountMl: random.pick([60, 70, 80, 90, 90, 110, 120]),
        loggedAt: toLocalIso(instant),
        note: random.below(4) === 0 ? random.pick(NOTES) : null,
        source: 'phone',
      },
      instant,
    );
  });
}
