import { addYears } from 'date-fns/addYears';
import { MINUTE_MS } from './time';

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export type EnteredTimeProblem = 'future' | 'tooOld';

export function isInFuture(instant: number, now: number): boolean {
  return instant > now + FUTURE_TOLERANCE_MS;
}

/** For a time that the user enters. Records that age or arrive from elsewhere have no limits. */
export function checkEnteredTime(instant: number, now: number): EnteredTimeProblem | null {
  if (isInFuture(instant, now)) return 'future';
  return instant < addYears(now, -1).getTime() ? 'tooOld' : null;
}
