import { trialDaysLeft, type Access, type Entitlement } from '@milkmark/core';
import { useClock, useJournal, useSettings, useSubscription } from '../../store/hooks';

interface Standing {
  /** "lapsed" is an expired subscription, and "expired" an expired trial. */
  status: Access['status'] | 'lapsed';
  plan: Entitlement['plan'];
  daysLeft: number;
}

export function useStanding(): Standing {
  const { trialStartedAt } = useSettings();
  const now = useClock((clock) => clock.now);
  const entitlement = useJournal((journal) => journal.entitlement);
  const currentAccess = useSubscription((subscription) => subscription.currentAccess);
  const { status } = currentAccess();
  const plan = entitlement?.plan ?? 'none';
  return {
    status: status === 'expired' && plan !== 'none' ? 'lapsed' : status,
    plan,
    daysLeft: trialDaysLeft(trialStartedAt, now),
  };
}
