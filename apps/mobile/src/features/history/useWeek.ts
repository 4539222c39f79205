import { localDay, summarizeDay, type Bottle, type DaySummary } from '@milkmark/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStores } from '../../store/hooks';

export const DAYS_PER_WEEK = 7;

interface Week {
  /** Oldest first. They are empty until the status is "ready". */
  days: DaySummary[];
  status: 'loading' | 'ready' | 'failed';
  reload: () => void;
}

interface Reading {
  lastDayStart: number;
  bottles: Bottle[] | null;
}

/** The seven days that end on the given one, kept current while History is in front. */
export function useWeek(lastDayStart: number): Week {
  const { journal } = useStores();
  const [reading, setReading] = useState<Reading>();

  // Reads pass the database's queue, so they finish in the order in which they were asked.
  const reload = useCallback(() => {
    const { start } = localDay(lastDayStart, 1 - DAYS_PER_WEEK);
    void journal
      .getState()
      .readBottlesAround({ start, end: localDay(lastDayStart).end })
      .catch(() => null)
      .then((bottles) => setReading({ lastDayStart, bottles }));
  }, [journal, lastDayStart]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return journal.subscribe(reload);
    }, [journal, reload]),
  );

  const bottles = reading?.lastDayStart === lastDayStart ? reading.bottles : undefined;
  const days = useMemo(
    () =>
      Array.from({ length: DAYS_PER_WEEK }, (_, position) =>
        summarizeDay(bottles ?? [], localDay(lastDayStart, position + 1 - DAYS_PER_WEEK)),
      ),
    [bottles, lastDayStart],
  );

  if (bottles === undefined) return { days, status: 'loading', reload };
  return { days, status: bottles ? 'ready' : 'failed', reload };
}
