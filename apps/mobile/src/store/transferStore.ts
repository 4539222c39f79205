import { isLive, newestFirst, toLocalIso, type Bottle } from '@milkmark/core';
import {
  exportCsv,
  ImportRefusal,
  interpretTable,
  newBottlesAmong,
  readTable,
  stageOf,
  type ImportAnswers,
  type ImportFile,
  type ImportQuestion,
  type Pace,
  type RowRemark,
  type Table,
} from '@milkmark/core/transfer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { addBottles, readEveryBottle, removeBottles } from '../db/wholeHistory';
import type { DataServices } from '../services/Services';
import type { JournalStore } from './journalStore';

const LONGEST_BUSY_MS = 40;

export interface ImportPreview {
  /** Newest first. */
  newBottles: Bottle[];
  alreadyHere: number;
  remarks: RowRemark[];
}

export type ImportStep =
  | { name: 'reading' | 'saving' | 'undone' }
  /** The refusal is null when the file or the database couldn't be read at all. */
  | { name: 'refused'; refusal: ImportRefusal | null }
  | { name: 'question'; question: ImportQuestion; table: Table; answers: ImportAnswers }
  | { name: 'preview'; incoming: Bottle[]; preview: ImportPreview; hasFailed?: boolean }
  | { name: 'imported'; bottles: Bottle[]; hasFailed?: boolean };

export interface TransferState {
  step: ImportStep;
  /** From 0 to 1 while long work runs. */
  progress: number;
  exportBottles: () => Promise<'shared' | 'nothingToExport' | 'exportFailed'>;
  startImport: (file: ImportFile) => Promise<void>;
  answer: (answers: ImportAnswers) => Promise<void>;
  confirmImport: () => Promise<void>;
  undoImport: () => Promise<void>;
  /** Stops any reading, and lets go of the file. */
  endImport: () => void;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore(
  { files, now }: DataServices,
  journal: JournalStore,
): TransferStore {
  const { transact } = journal.getState();

  return createStore<TransferState>((set, get) => {
    let restedAt = 0;
    const showProgress: Pace = async (progress) => {
      if (Math.abs(now() - restedAt) < LONGEST_BUSY_MS) return;
      set({ progress });
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      restedAt = now();
    };

    /** Work is abandoned, with nothing written, once its step is no longer the current one. */
    async function advance(
      name: 'reading' | 'saving',
      work: (pace: Pace) => Promise<ImportStep>,
      afterFailure: (error: unknown) => ImportStep,
    ): Promise<void> {
      const working = { name };
      set({ step: working, progress: 0 });
      const step = await work((progress) => {
        if (get().step !== working) throw new Error('Abandoned');
        return showProgress(progress);
      }).catch(afterFailure);
      if (get().step === working) set({ step });
    }

    const refuse = (error: unknown): ImportStep => ({
      name: 'refused',
      refusal: error instanceof ImportRefusal ? error : null,
    });

    async function interpret(
      table: Table,
      answers: ImportAnswers,
      pace: Pace,
    ): Promise<ImportStep> {
      const reading = await interpretTable(table, answers, now(), stageOf(pace, 1, 3));
      if ('about' in reading) return { name: 'question', question: reading, table, answers };
      const stored = await transact((transaction) =>
        readEveryBottle(transaction, stageOf(pace, 2, 3)),
      );
      const newBottles = newestFirst(newBottlesAmong(reading.bottles, stored));
      const alreadyHere = reading.bottles.length - newBottles.length;
      return {
        name: 'preview',
        incoming: reading.bottles,
        preview: { newBottles, alreadyHere, remarks: reading.remarks },
      };
    }

    const save = (incoming: Bottle[], pace: Pace): Promise<ImportStep> =>
      transact(async (transaction) => {
        // A widget or watch log may have arrived since the preview.
        const stored = await readEveryBottle(transaction, stageOf(pace, 0, 2));
        const bottles = newBottlesAmong(incoming, stored);
        await addBottles(transaction, bottles, stageOf(pace, 1, 2));
        return { name: 'imported', bottles };
      });

    const unsave = (bottles: Bottle[], pace: Pace): Promise<ImportStep> =>
      transact(async (transaction) => {
        await removeBottles(transaction, bottles, pace);
        return { name: 'undone' };
      });

    return {
      step: { name: 'reading' },
      progress: 0,
      exportBottles: async () => {
        set({ progress: 0 });
        try {
          const stored = await transact((transaction) =>
            readEveryBottle(transaction, stageOf(showProgress, 0, 2)),
          );
          const bottles = newestFirst(stored.filter(isLive)).reverse();
          if (bottles.length === 0) return 'nothingToExport';
          const csv = await exportCsv(bottles, stageOf(showProgress, 1, 2));
          await files.shareCsv(`milkmark-${toLocalIso(now()).slice(0, 10)}.csv`, csv);
          return 'shared';
        } catch {
          return 'exportFailed';
        }
      },
      startImport: (file) =>
        advance(
          'reading',
          async (pace) => interpret(await readTable(file, stageOf(pace, 0, 3)), {}, pace),
          refuse,
        ),
      answer: async (answers) => {
        const { step } = get();
        if (step.name !== 'question') return;
        await advance(
          'reading',
          (pace) => interpret(step.table, { ...step.answers, ...answers }, pace),
          refuse,
        );
      },
      confirmImport: async () => {
        const { step } = get();
        if (step.name !== 'preview') return;
        await advance(
          'saving',
          (pace) => save(step.incoming, pace),
          () => ({ ...step, hasFailed: true }),
        );
      },
      undoImport: async () => {
        const { step } = get();
        if (step.name !== 'imported') return;
        await advance(
          'saving',
          (pace) => unsave(step.bottles, pace),
          () => ({ ...step, hasFailed: true }),
        );
      },
      endImport: () => set({ step: { name: 'reading' }, progress: 0 }),
    };
  });
}
