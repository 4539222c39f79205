import type { EntitlementCache } from './schemas/entitlement';
import { DAY_MS } from './time';

export const TRIAL_DAYS = 7;
const CACHE_LIFETIME_MS = 7 * DAY_MS;

export interface Access {
  status: EntitlementCache['status'];
  canLog: boolean;
  /** The instant from which the widget and watch refuse to log, if there is one. */
  blockedFrom: number | null;
}

export const UNKNOWN_ACCESS: Access = { status: 'unknown', canLog: true, blockedFrom: null };

export function trialEndsAt(trialStartedAt: string): number {
  return Date.parse(trialStartedAt) + TRIAL_DAYS * DAY_MS;
}

export function trialDaysLeft(trialStartedAt: string, now: number): number {
  return Math.min(TRIAL_DAYS, Math.ceil((trialEndsAt(trialStartedAt) - now) / DAY_MS));
}

/** The one rule for whether logging is allowed. `cache` is the last good check, if any. */
export function decideAccess(
  cache: EntitlementCache | null,
  trialStartedAt: string,
  now: number,
): Access {
  const checkedAt = Date.parse(cache?.checkedAt ?? trialStartedAt);
  if (now - checkedAt > CACHE_LIFETIME_MS) return UNKNOWN_ACCESS;

  switch (cache?.status ?? 'trial') {
    case 'trial': {
      const blockedFrom = trialEndsAt(trialStartedAt);
      const canLog = now < blockedFrom;
      return { status: canLog ? 'trial' : 'expired', canLog, blockedFrom };
    }
    case 'expired':
      return { status: 'expired', canLog: false, blockedFrom: Math.min(checkedAt, now) };
    // A renewal can't be seen offline, so a passed expiresAt blocks nothing.
    case 'active':
      return { status: 'active', canLog: true, blockedFrom: null };
    case 'unknown':
      return UNKNOWN_ACCESS;
  }
}
