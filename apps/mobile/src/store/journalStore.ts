import {
  defaultSettings,
  type Bottle,
  type EntitlementCache,
  type Settings,
  type TimeSpan,
} from '@milkmark/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { liveBottlesOf, readBottlesAround } from '../db/bottles';
import { createDatabase, type Transact } from '../db/database';
import { deliveredKeysOf } from '../db/deliveries';
import { NewerFormatError } from '../db/format';
import type { DataServices } from '../services/Services';

export type Preferences = Pick<Settings, 'usualAmountMl' | 'unit' | 'appearance'>;

/** A mirror of what is stored. Nothing shows here before its write has succeeded. */
export interface JournalState {
  phase: 'opening' | 'ready' | 'unreadable' | 'tooNew';
  /** Null until onboarding is done. */
  settings: Settings | null;
  entitlement: EntitlementCache | null;
  /** Newest first: all of today, and the newest few however old they are. */
  recent: Bottle[];
  deliveredKeys: string[];
  hasUnseenDamage: boolean;
  transact: Transact;
  open: () => Promise<void>;
  /** The first save completes onboarding and starts the trial's clock. */
  savePreferences: (changes: Partial<Preferences>) => Promise<void>;
  readBottlesAround: (span: TimeSpan) => Promise<Bottle[]>;
  dismissDamageNotice: () => Promise<void>;
}

export type JournalStore = StoreApi<JournalState>;

export function createJournalStore({ storage, now }: DataServices): JournalStore {
  return createStore<JournalState>((set, get) => {
    const transact = createDatabase(storage, now, ({ root, days }) =>
      set({
        phase: 'ready',
        settings: root.settings ?? null,
        entitlement: root.entitlement ?? null,
        recent: liveBottlesOf(days.values()),
        deliveredKeys: deliveredKeysOf(days.values()),
        hasUnseenDamage: root.notice?.hasUnseenDamage ?? false,
      }),
    );

    return {
      phase: 'opening',
      settings: null,
      entitlement: null,
      recent: [],
      deliveredKeys: [],
      hasUnseenDamage: false,
      transact,
      open: () =>
        transact(() => undefined).catch((error: unknown) => {
          if (get().phase === 'ready') return;
          set({ phase: error instanceof NewerFormatError ? 'tooNew' : 'unreadable' });
        }),
      savePreferences: (changes) =>
        transact((transaction) => {
          const settings = transaction.root.settings ?? defaultSettings(transaction.now);
          transaction.write('settings', { ...settings, ...changes });
        }),
      readBottlesAround: (span) => transact((transaction) => readBottlesAround(transaction, span)),
      dismissDamageNotice: () =>
        transact((transaction) => transaction.write('notice', { hasUnseenDamage: false })),
    };
  });
}
