import {
  createBottle,
  isDuplicateTap,
  toLocalIso,
  UNDO_WINDOW_MS,
  type Access,
  type Bottle,
  type BottleChanges,
  type BottleDetails,
} from '@milkmark/core';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { changeBottle, putBottle, removeBottle, type BottleRef } from '../db/bottles';
import type { JournalStore } from './journalStore';

export interface Toast {
  kind: 'logged' | 'alreadyLogged' | 'logFailed' | 'undoFailed';
  bottle: Bottle;
}

export function offersUndo({ kind }: Toast): boolean {
  return kind === 'logged' || kind === 'alreadyLogged';
}

export type LogOutcome = 'logged' | 'duplicate' | 'blocked' | 'failed';

export interface LoggingState {
  toast: Toast | null;
  /** The one-tap log. A failure shows in the toast, with Retry. */
  logUsual: (amountMl: number) => Promise<LogOutcome>;
  retryFailedLog: () => Promise<LogOutcome>;
  /** A form's log. The form shows a failure itself, and retries with the same id. */
  logDetailed: (id: string, details: BottleDetails) => Promise<LogOutcome>;
  editBottle: (bottle: Bottle, changes: Partial<BottleDetails>) => Promise<void>;
  deleteBottle: (bottle: Bottle) => Promise<void>;
  /** Resolves to whether the toast's bottle was removed. */
  undo: () => Promise<boolean>;
  /** Withdraws the offer of Undo early. A failure stays until the user has seen it. */
  endUndo: () => void;
  dismissToast: () => void;
}

export type LoggingStore = StoreApi<LoggingState>;

interface Tap {
  at: number;
  bottle: Bottle;
  outcome: Promise<LogOutcome>;
}

export function createLoggingStore(
  journal: JournalStore,
  currentAccess: () => Access,
  now: () => number,
): LoggingStore {
  const { transact } = journal.getState();
  let lastTap: Tap | null = null;
  let toastTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<LoggingState>((set, get) => {
    function showToast(toast: Toast | null): void {
      clearTimeout(toastTimer);
      set({ toast });
      if (toast?.kind === 'logged') toastTimer = setTimeout(() => showToast(null), UNDO_WINDOW_MS);
    }

    function forgetTap({ id }: BottleRef): void {
      if (lastTap?.bottle.id === id) lastTap = null;
    }

    async function updateBottle(bottle: Bottle, changes: BottleChanges): Promise<void> {
      await transact((transaction) => changeBottle(transaction, bottle, changes));
      forgetTap(bottle);
      if (get().toast?.bottle.id === bottle.id) showToast(null);
    }

    async function save(bottle: Bottle): Promise<LogOutcome> {
      try {
        await transact((transaction) => putBottle(transaction, bottle));
      } catch {
        return 'failed';
      }
      showToast({ kind: 'logged', bottle });
      return 'logged';
    }

    async function saveTap(bottle: Bottle): Promise<LogOutcome> {
      lastTap = { at: now(), bottle, outcome: save(bottle) };
      const outcome = await lastTap.outcome;
      if (outcome === 'failed') {
        forgetTap(bottle);
        showToast({ kind: 'logFailed', bottle });
      }
      return outcome;
    }

    /** Says "Already logged" only once that is true, and leaves the first tap's timer running. */
    async function answerDuplicate({ bottle, outcome }: Tap): Promise<LogOutcome> {
      await outcome;
      const { toast } = get();
      if (toast?.kind === 'logged' && toast.bottle === bottle) {
        set({ toast: { kind: 'alreadyLogged', bottle } });
      }
      return 'duplicate';
    }

    return {
      toast: null,
      logUsual: async (amountMl) => {
        const tappedAt = now();
        if (!currentAccess().canLog) return 'blocked';
        if (lastTap && isDuplicateTap(lastTap.at, tappedAt)) return answerDuplicate(lastTap);
        const details = { amountMl, loggedAt: toLocalIso(tappedAt), note: null };
        return saveTap(createBottle({ id: uuid(), source: 'phone', ...details }, tappedAt));
      },
      retryFailedLog: async () => {
        const { toast } = get();
        if (toast?.kind !== 'logFailed') return 'duplicate';
        if (!currentAccess().canLog) return 'blocked';
        showToast(null);
        return saveTap(toast.bottle);
      },
      logDetailed: async (id, details) =>
        currentAccess().canLog
          ? save(createBottle({ id, source: 'phone', ...details }, now()))
          : 'blocked',
      editBottle: updateBottle,
      deleteBottle: (bottle) => updateBottle(bottle, { deletedAt: new Date(now()).toISOString() }),
      undo: async () => {
        const bottle = get().toast?.bottle;
        if (!bottle) return false;
        showToast(null);
        forgetTap(bottle);
        try {
          await transact((transaction) => removeBottle(transaction, bottle));
          return true;
        } catch {
          showToast({ kind: 'undoFailed', bottle });
          return false;
        }
      },
      endUndo: () => {
        const { toast } = get();
        if (toast && offersUndo(toast)) showToast(null);
      },
      dismissToast: () => showToast(null),
    };
  });
}
