import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export interface Elapsed {
  days: number;
  hours: number;
  minutes: number;
}

export function elapsedSince(instant: number, now: number): Elapsed {
  const ms = Math.max(0, now - instant);
  return {
    days: Math.floor(ms / DAY_MS),
    hours: Math.floor((ms % DAY_MS) / HOUR_MS),
    minutes: Math.floor((ms % HOUR_MS) / MINUTE_MS),
  };
}

/** "h:mm" under 24 hours, and whole days beyond. */
export function formatElapsed(
  { days, hours, minutes }: Elapsed,
  formatDays: (days: number) => string,
): string {
  return days > 0 ? formatDays(days) : `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** The counter turns on the bottle's own second, not on the wall clock's minute. */
export function msUntilNextMinuteSince(instant: number, now: number): number {
  const intoMinute = (((now - instant) % MINUTE_MS) + MINUTE_MS) % MINUTE_MS;
  return MINUTE_MS - intoMinute;
}
