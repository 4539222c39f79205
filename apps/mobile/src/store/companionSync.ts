import {
  buildSnapshot,
  nextStamp,
  parseJson,
  queueEntryKey,
  queueEntrySchema,
  snapshotStampSchema,
  type Access,
  type SnapshotStamp,
} from '@milkmark/core';
import { v4 as uuid } from 'uuid';
import { deliver } from '../db/deliveries';
import { createSerialQueue } from '../db/serialQueue';
import type { DataServices } from '../services/Services';
import type { JournalStore } from './journalStore';

export interface CompanionSync {
  /** Takes in the queued widget and watch logs. After a failure they wait for the next merge. */
  merge: () => Promise<void>;
}

/** Keeps the widget's and watch's snapshot current, from the moment that it is created. */
export function createCompanionSync(
  { companions, now }: DataServices,
  journal: JournalStore,
  currentAccess: () => Access,
): CompanionSync {
  const enqueue = createSerialQueue();
  let stamp: SnapshotStamp | undefined;
  let isSnapshotStale = false;
  // Acknowledges logs that are too old to be among the journal's recent deliveries.
  let lastMergedKeys: string[] = [];

  async function readStamp(): Promise<SnapshotStamp> {
    const published = parseJson((await companions.readSnapshot()) ?? '');
    return snapshotStampSchema.safeParse(published).data ?? { installId: uuid(), revision: 0 };
  }

  async function publish(): Promise<void> {
    stamp = nextStamp(stamp ?? (await readStamp()), now());
    isSnapshotStale = false;
    const { settings, recent, deliveredKeys } = journal.getState();
    if (!settings) return;
    const snapshot = buildSnapshot({
      stamp,
      settings,
      recent,
      acknowledged: [...lastMergedKeys, ...deliveredKeys],
      blockedFrom: currentAccess().blockedFrom,
      now: now(),
    });
    await companions.publishSnapshot(JSON.stringify(snapshot));
  }

  /** In this order, a log is always in the queue or the snapshot, whenever the app is killed. */
  async function mergeQueue(): Promise<void> {
    // A damaged or newer file is left where it is.
    const readable = (await companions.readQueue()).flatMap(({ name, text }) => {
      const entry = queueEntrySchema.safeParse(parseJson(text)).data;
      return entry ? { name, entry } : [];
    });
    const entries = readable.map(({ entry }) => entry);

    await journal.getState().transact((transaction) => deliver(transaction, entries));
    if (entries.length === 0) return publish();

    lastMergedKeys = entries.map(({ kind, log }) => queueEntryKey(kind, log.id));
    await publish();
    await companions.removeFromQueue(readable.map(({ name }) => name));
  }

  const merge = (): Promise<void> =>
    enqueue(mergeQueue).then(
      () => companions.finishMerge(true),
      () => companions.finishMerge(false),
    );

  companions.onMergeRequest(() => void merge());
  journal.subscribe(() => {
    isSnapshotStale = true;
    // A failure is made good by the next merge, which always publishes.
    enqueue(async () => (isSnapshotStale ? publish() : undefined)).catch(() => undefined);
  });

  return { merge };
}
