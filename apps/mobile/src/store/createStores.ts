import { purgeTombstones } from '../db/bottles';
import type { DataServices } from '../services/Services';
import { createClockStore, type ClockStore } from './clockStore';
import { createCompanionSync } from './companionSync';
import { createJournalStore, type JournalStore } from './journalStore';
import { createLoggingStore, type LoggingStore } from './loggingStore';
import { createSubscriptionStore, type SubscriptionStore } from './subscriptionStore';
import { createTransferStore, type TransferStore } from './transferStore';

const PURGE_DELAY_MS = 3_000;

export interface Stores {
  journal: JournalStore;
  logging: LoggingStore;
  subscription: SubscriptionStore;
  clock: ClockStore;
  transfer: TransferStore;
  /** Opens the database, merges queued logs and starts a check of the subscription. */
  catchUp: () => Promise<void>;
  enterForeground: () => Promise<void>;
  enterBackground: () => Promise<void>;
}

export function createStores(services: DataServices): Stores {
  const journal = createJournalStore(services);
  const subscription = createSubscriptionStore(services, journal);
  const { currentAccess, check } = subscription.getState();
  const logging = createLoggingStore(journal, currentAccess, services.now);
  const clock = createClockStore(services, journal);
  const companions = createCompanionSync(services, journal, currentAccess);
  let purgeTimer: ReturnType<typeof setTimeout> | undefined;

  journal.subscribe((state, previous) => {
    const hasJustOnboarded = previous.phase === 'ready' && !previous.settings && state.settings;
    if (hasJustOnboarded) void check();
  });

  async function catchUp(): Promise<void> {
    await journal.getState().open();
    if (journal.getState().settings) void check();
    await companions.merge();
  }

  function purge(): void {
    const { phase, transact } = journal.getState();
    // A failed purge is tried again at the next foreground.
    if (phase === 'ready') transact(purgeTombstones).catch(() => undefined);
  }

  return {
    journal,
    logging,
    subscription,
    clock,
    transfer: createTransferStore(services, journal),
    catchUp,
    enterForeground: () => {
      clock.getState().setTicking(true);
      clearTimeout(purgeTimer);
      purgeTimer = setTimeout(purge, PURGE_DELAY_MS);
      return catchUp();
    },
    enterBackground: () => {
      clock.getState().setTicking(false);
      clearTimeout(purgeTimer);
      logging.getState().endUndo();
      return companions.merge();
    },
  };
}
