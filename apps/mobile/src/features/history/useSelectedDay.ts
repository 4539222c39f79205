import { daysBetween, localDay, middleOf, type TimeSpan } from '@milkmark/core';
import { useCallback, useState } from 'react';
import { useTodayStart } from '../../store/hooks';
import { DAYS_PER_WEEK } from './useWeek';

interface SelectedDay {
  day: TimeSpan;
  isToday: boolean;
  /** Weeks count back from today, so the bars stay put when one is tapped. */
  lastDayOfWeek: TimeSpan;
  select: (instant: number) => void;
}

export function useSelectedDay(): SelectedDay {
  const todayStart = useTodayStart();
  // Null follows today over midnight. A past day is held by its noon, which survives a zone change.
  const [pastNoon, setPastNoon] = useState<number | null>(null);
  const daysBack = pastNoon === null ? 0 : Math.max(0, daysBetween(pastNoon, todayStart));

  return {
    day: localDay(todayStart, -daysBack),
    isToday: daysBack === 0,
    lastDayOfWeek: localDay(todayStart, (daysBack % DAYS_PER_WEEK) - daysBack),
    select: useCallback(
      (instant) => setPastNoon(instant < todayStart ? middleOf(localDay(instant)) : null),
      [todayStart],
    ),
  };
}
