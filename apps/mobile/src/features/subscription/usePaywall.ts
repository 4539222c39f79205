import type { Plan } from '@milkmark/core';
import { useEffect, useState } from 'react';
import type { PlanPrices } from '../../services/SubscriptionService';
import { useSubscription } from '../../store/hooks';
import type { StoreOutcome } from '../../store/subscriptionStore';

interface Paywall {
  prices: PlanPrices | null;
  news: StoreOutcome;
  isBuying: boolean;
  isRestoring: boolean;
  retryPrices: () => void;
  subscribe: (plan: Plan) => void;
  restore: () => void;
}

export function usePaywall(): Paywall {
  const { prices, running, loadPrices, purchase, restore } = useSubscription((state) => state);
  const [news, setNews] = useState<StoreOutcome>('done');
  const isRestoring = running.includes('restore');

  useEffect(() => {
    // Good news from a slow price list must not wipe a later message.
    void loadPrices().then((outcome) => outcome !== 'done' && setNews(outcome));
  }, [loadPrices]);

  function attempt(call: () => Promise<StoreOutcome>): void {
    if (isRestoring || running.includes('purchase')) return;
    setNews('done');
    void call().then(setNews);
  }

  return {
    prices,
    news,
    isBuying: running.includes(prices ? 'purchase' : 'prices'),
    isRestoring,
    retryPrices: () => attempt(loadPrices),
    subscribe: (plan) => attempt(() => purchase(plan)),
    restore: () => attempt(restore),
  };
}
