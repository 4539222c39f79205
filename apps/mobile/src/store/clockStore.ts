import { localDay, msUntilNextMinuteSince } from '@milkmark/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Region } from '../services/RegionService';
import type { DataServices } from '../services/Services';
import type { JournalStore } from './journalStore';

export interface ClockState {
  /** Moves when the time since the last bottle or the date changes, and after each change. */
  now: number;
  region: Region;
  /** The clock keeps no timer while the app is in the background. */
  setTicking: (isTicking: boolean) => void;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore(services: DataServices, journal: JournalStore): ClockStore {
  let isTicking = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advance(): void {
    const now = services.now();
    store.setState({ now });
    clearTimeout(timer);
    if (!isTicking) return;
    const last = journal.getState().recent[0];
    const untilMinute = msUntilNextMinuteSince(last ? Date.parse(last.loggedAt) : 0, now);
    timer = setTimeout(tick, Math.min(untilMinute, localDay(now).end - now));
  }

  function tick(): void {
    const region = services.region.read();
    const hasChanged = JSON.stringify(region) !== JSON.stringify(store.getState().region);
    if (hasChanged) store.setState({ region });
    advance();
  }

  const store = createStore<ClockState>(() => ({
    now: services.now(),
    region: services.region.read(),
    setTicking: (shouldTick) => {
      isTicking = shouldTick;
      if (isTicking) tick();
      else clearTimeout(timer);
    },
  }));

  journal.subscribe(advance);
  services.region.onChange(tick);
  return store;
}
