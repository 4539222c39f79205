import {
  decideAccess,
  entitlementCacheSchema,
  UNKNOWN_ACCESS,
  type Access,
  type Entitlement,
  type Plan,
} from '@milkmark/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataServices } from '../services/Services';
import type {
  PlanPrices,
  StoreFailure,
  SubscriptionService,
} from '../services/SubscriptionService';
import type { JournalStore } from './journalStore';

/** The calls that open the store's own sheet leave time to type a password. */
const TIMEOUTS_MS = {
  check: 15_000,
  prices: 15_000,
  manage: 15_000,
  purchase: 60_000,
  restore: 60_000,
};

type StoreCall = keyof typeof TIMEOUTS_MS;
export type StoreOutcome = 'done' | 'nothingToRestore' | 'notSaved' | StoreFailure;

export interface SubscriptionState {
  /** False when the entry handed in no service. */
  isOffered: boolean;
  running: StoreCall[];
  prices: PlanPrices | null;
  currentAccess: () => Access;
  check: () => Promise<StoreOutcome>;
  loadPrices: () => Promise<StoreOutcome>;
  purchase: (plan: Plan) => Promise<StoreOutcome>;
  restore: () => Promise<StoreOutcome>;
  openManagement: () => Promise<StoreOutcome>;
}

export type SubscriptionStore = StoreApi<SubscriptionState>;

export function createSubscriptionStore(
  { subscription, now }: DataServices,
  journal: JournalStore,
): SubscriptionStore {
  // Orders answers, so that a slow check can't overwrite what was learned after it began.
  let lastTurn = 0;
  let savedTurn = 0;

  async function save(entitlement: Entitlement, turn = ++lastTurn): Promise<StoreOutcome> {
    if (turn < savedTurn) return 'done';
    const checkedAt = new Date(now()).toISOString();
    const cache = entitlementCacheSchema.parse({ ...entitlement, checkedAt });
    savedTurn = turn;
    try {
      await journal.getState().transact((transaction) => transaction.write('entitlement', cache));
      return 'done';
    } catch {
      return 'notSaved';
    }
  }

  return createStore<SubscriptionState>((set, get) => {
    /** A call that times out keeps going, so a purchase that completes late still counts. */
    async function call(
      name: StoreCall,
      work: (service: SubscriptionService) => Promise<StoreOutcome>,
    ): Promise<StoreOutcome> {
      if (!subscription) return 'unreachable';
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<StoreOutcome>((resolve) => {
        timer = setTimeout(() => resolve('unreachable'), TIMEOUTS_MS[name]);
      });
      set({ running: [...get().running, name] });
      try {
        return await Promise.race([work(subscription), timeout]);
      } catch (error) {
        return error instanceof Error && error.message === 'refused' ? 'refused' : 'unreachable';
      } finally {
        clearTimeout(timer);
        const { running } = get();
        set({ running: running.filter((_, position) => position !== running.indexOf(name)) });
      }
    }

    return {
      isOffered: subscription !== undefined,
      running: [],
      prices: null,
      currentAccess: () => {
        const { settings, entitlement } = journal.getState();
        if (!subscription || !settings) return UNKNOWN_ACCESS;
        return decideAccess(entitlement, settings.trialStartedAt, now());
      },
      check: () =>
        call('check', async (service) => {
          const turn = ++lastTurn;
          return save(await service.getEntitlement(), turn);
        }),
      loadPrices: () =>
        call('prices', async (service) => {
          set({ prices: await service.getPrices() });
          return 'done';
        }),
      purchase: (plan) =>
        call('purchase', async (service) => {
          const entitlement = await service.purchase(plan);
          return entitlement.status === 'active' ? save(entitlement) : 'refused';
        }),
      restore: () =>
        call('restore', async (service) => {
          const entitlement = await service.restore();
          return entitlement.status === 'active' ? save(entitlement) : 'nothingToRestore';
        }),
      openManagement: () =>
        call('manage', async (service) => {
          await service.openManagement();
          return 'done';
        }),
    };
  });
}
