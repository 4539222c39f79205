import { DAY_MS, parseJson, trialEndsAt, type Entitlement } from '@milkmark/core';
import { ROOT_SCHEMAS } from '../src/db/rootValues';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import type { SubscriptionService } from '../src/services/SubscriptionService';
import type { Stores } from '../src/store/createStores';

export const STORE_MOODS = ['working', 'slow', 'unreachable', 'refusing'] as const;
export type StoreMood = (typeof STORE_MOODS)[number];

const SAMPLE_PRICES = { monthly: '$2.99', annual: '$19.99' };
const PLAN_DAYS = { monthly: 30, annual: 365 };
const SLOW_ANSWER_MS = 4_000;

/** Stands in for the store's billing. It charges nothing and keeps its state in the database. */
export function createLocalSubscription(
  storage: KeyValueStorage,
  getMood: () => StoreMood,
  showManagement: () => void,
): SubscriptionService {
  async function reachStore(): Promise<void> {
    const mood = getMood();
    if (mood === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    if (mood === 'unreachable') throw new Error('unreachable');
    if (mood === 'refusing') throw new Error('refused');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await reachStore();
    const texts = await storage.getMany(['settings', 'entitlement']);
    const { trialStartedAt } = ROOT_SCHEMAS.settings.parse(parseJson(texts.settings ?? ''));
    const cache = ROOT_SCHEMAS.entitlement.parse(parseJson(texts.entitlement ?? 'null'));

    const bought = cache?.plan !== 'none' ? cache : null;
    const endsAt = bought?.expiresAt ? Date.parse(bought.expiresAt) : trialEndsAt(trialStartedAt);
    const running = bought ? 'active' : 'trial';
    return {
      status: Date.now() < endsAt ? running : 'expired',
      plan: bought?.plan ?? 'none',
      expiresAt: new Date(endsAt).toISOString(),
    };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPrices: () => reachStore().then(() => SAMPLE_PRICES),
    openManagement: () => reachStore().then(showManagement),
    async purchase(plan) {
      await reachStore();
      const expiresAt = new Date(Date.now() + PLAN_DAYS[plan] * DAY_MS).toISOString();
      const entitlement: Entitlement = { status: 'active', plan, expiresAt };
      const cache = { ...entitlement, checkedAt: new Date().toISOString() };
      await storage.setMany({ entitlement: JSON.stringify(cache) });
      return entitlement;
    },
  };
}

export const MANAGEMENT_STAND_IN = 'Stand-in: the store’s subscription management opens here.';

/** Moves the trial's start eight days back, and forgets any purchase. */
export async function endTrial({ journal, subscription }: Stores): Promise<void> {
  await journal.getState().transact((transaction) => {
    const { now, root } = transaction;
    if (!root.settings) return;
    const trialStartedAt = new Date(now - 8 * DAY_MS).toISOString();
    const checkedAt = new Date(now).toISOString();
    transaction.write('settings', { ...root.settings, trialStartedAt });
    transaction.write('entitlement', { status: 'trial', plan: 'none', expiresAt: null, checkedAt });
  });
  await subscription.getState().check();
}
