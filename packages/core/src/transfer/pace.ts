/** Long work awaits this between batches, so that the screen can draw its progress. */
export type Pace = (fractionDone: number) => Promise<void> | void;

/** For work that no screen waits on. */
export const unpaced: Pace = () => undefined;

/** Reports one of several equal stages as its share of the whole. */
export function stageOf(pace: Pace, stage: number, stages: number): Pace {
  return (fractionDone) => pace((stage + fractionDone) / stages);
}

export async function inBatches<T>(
  items: readonly T[],
  batchSize: number,
  pace: Pace,
  work: (batch: T[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await pace(start / items.length);
    await work(items.slice(start, start + batchSize));
  }
}

export const ROWS_PER_BATCH = 200;
