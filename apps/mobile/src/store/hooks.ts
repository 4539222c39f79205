import { localDay, type Settings } from '@milkmark/core';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ClockState } from './clockStore';
import type { Stores } from './createStores';
import type { JournalState } from './journalStore';
import type { LoggingState } from './loggingStore';
import type { SubscriptionState } from './subscriptionStore';
import type { TransferState } from './transferStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('StoresContext is missing');
  return stores;
}

export function useJournal<T>(select: (state: JournalState) => T): T {
  return useStore(useStores().journal, select);
}

export function useLogging<T>(select: (state: LoggingState) => T): T {
  return useStore(useStores().logging, select);
}

export function useSubscription<T>(select: (state: SubscriptionState) => T): T {
  return useStore(useStores().subscription, select);
}

export function useTransfer<T>(select: (state: TransferState) => T): T {
  return useStore(useStores().transfer, select);
}

export function useClock<T>(select: (state: ClockState) => T): T {
  return useStore(useStores().clock, select);
}

/** For the screens that come after Onboarding. */
export function useSettings(): Settings {
  const settings = useJournal((journal) => journal.settings);
  if (!settings) throw new Error('Onboarding is not done');
  return settings;
}

/** Changes only at midnight or with the zone, so it costs no render each minute. */
export function useTodayStart(): number {
  return useClock((clock) => localDay(clock.now).start);
}
