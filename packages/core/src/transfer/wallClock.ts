import { readWrittenTime } from './writtenTime';

export function instantInPhoneZone(wallClock: number): number {
  // An ISO time without its "Z" is read as local time.
  return Date.parse(new Date(wallClock).toISOString().slice(0, -1));
}

/** Gives null for a zone that isn't known. */
export function createZoneConverter(): (wallClock: number, timeZone: string) => number | null {
  const clocks = new Map<string, Intl.DateTimeFormat>();

  function offsetAt(instant: number, timeZone: string): number {
    const clock =
      clocks.get(timeZone) ??
      new Intl.DateTimeFormat('en-US', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
    clocks.set(timeZone, clock);
    const second = instant - (instant % 1000);
    return (readWrittenTime(clock.format(second)).wallClock.mdy ?? NaN) - second;
  }

  return (wallClock, timeZone) => {
    try {
      return wallClock - offsetAt(wallClock - offsetAt(wallClock, timeZone), timeZone) || null;
    } catch {
      return null;
    }
  };
}
