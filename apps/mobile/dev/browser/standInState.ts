import type { PendingLog, QueueEntry } from '@milkmark/core';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { StoreMood } from '../localSubscription';

/** All that the page's stand-ins and switches remember. */
export interface StandInState {
  storeMood: StoreMood;
  isDiskFull: boolean;
  isPhoneReachable: boolean;
  isAppInBackground: boolean;
  /** What each surface last received, as the app published it. */
  snapshots: Record<PendingLog['source'], string | null>;
  /** Waiting on the phone for the app's merge. */
  queue: QueueEntry[];
  /** Waiting on the watch for the phone. */
  outbox: QueueEntry[];
}

export const standIns = createStore<StandInState>()(
  persist(
    (): StandInState => ({
      storeMood: 'working',
      isDiskFull: false,
      isPhoneReachable: true,
      isAppInBackground: false,
      snapshots: { widget: null, watch: null },
      queue: [],
      outbox: [],
    }),
    // A reload opens the app, with room on its disk.
    {
      name: 'milkmark-stand-ins',
      partialize: (state) => ({ ...state, isAppInBackground: false, isDiskFull: false }),
    },
  ),
);
