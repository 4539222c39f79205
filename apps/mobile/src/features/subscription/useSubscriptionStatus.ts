import { trialDaysLeft, type Access, type Entitlement } from '@milkmark/core';
import { useClock, useJournal, useSettings, useSubscription } from '../../store/hooks';

interface SubscriptionStatus {
  /** "lapsed" is an expired subscription, and "expired" an expired trial. */
  status: Access['status'] | 'lapsed';
  plan: Entitlement['plan'];
  daysLeft: number;
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const { trialStartedAt } = useSettings();
  const plan = useJournal((journal) => journal.entitlement?.plan ?? 'none');
  const currentAccess = useSubscription((subscription) => subscription.currentAccess);
  // The clock store updates every minute and after every write. Selecting primitives avoids a
  // render each time.
  const status = useClock(() => currentAccess().status);
  const daysLeft = useClock((clock) => trialDaysLeft(trialStartedAt, clock.now));
  return {
    status: status === 'expired' && plan !== 'none' ? 'lapsed' : status,
    plan,
    daysLeft,
  };
}
