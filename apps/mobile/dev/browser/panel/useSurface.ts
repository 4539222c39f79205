import {
  elapsedSince,
  isDuplicateTap,
  localDay,
  newestFirst,
  queueEntryKey,
  snapshotSchema,
  summarizeDay,
  toLocalIso,
  UNDO_WINDOW_MS,
  type DaySummary,
  type Elapsed,
  type PendingLog,
  type Snapshot,
} from '@milkmark/core';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { sendFromSurface } from '../adapters/browserCompanions';
import { standIns } from '../standInState';

type ShownBottle = Snapshot['recent'][number];

export interface Surface {
  snapshot: Snapshot;
  last: { amountMl: number; elapsed: Elapsed; isPending: boolean } | undefined;
  today: DaySummary<ShownBottle>;
  isBlocked: boolean;
  log: (amountMl: number) => void;
  undo: (() => void) | undefined;
}

function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Null until the app has published a snapshot. */
export function useSurface(source: PendingLog['source']): Surface | null {
  const { snapshots, queue, outbox } = useStore(standIns);
  const [lastTap, setLastTap] = useState<PendingLog>();
  const now = useNow();
  const text = snapshots[source];
  if (text === null) return null;

  const snapshot = snapshotSchema.parse(JSON.parse(text));
  const waiting = [...queue, ...(source === 'watch' ? outbox : [])].filter(
    ({ kind, log }) => !snapshot.acknowledged.includes(queueEntryKey(kind, log.id)),
  );
  const bottles = newestFirst([
    ...snapshot.recent,
    ...waiting.map(({ log }) => ({ ...log, edited: false })),
  ]).filter(({ id }) => !waiting.some(({ kind, log }) => kind === 'undo' && log.id === id));
  const last = bottles[0];
  const tappedAt = lastTap ? Date.parse(lastTap.loggedAt) : 0;

  function send(kind: 'log' | 'undo', log: PendingLog): void {
    setLastTap(kind === 'log' ? log : undefined);
    sendFromSurface({ version: 1, kind, log });
  }

  return {
    snapshot,
    last: last && {
      amountMl: last.amountMl,
      elapsed: elapsedSince(Date.parse(last.loggedAt), now),
      isPending: outbox.some(({ log }) => log.id === last.id) && source === 'watch',
    },
    today: summarizeDay(bottles, localDay(now)),
    isBlocked: snapshot.blockedFrom !== null && now >= Date.parse(snapshot.blockedFrom),
    log: (amountMl) => {
      if (isDuplicateTap(tappedAt, Date.now()) && amountMl === lastTap?.amountMl) return;
      send('log', {
        id: uuid(),
        amountMl,
        loggedAt: toLocalIso(Date.now()),
        source,
        delivered: false,
      });
    },
    undo:
      lastTap && now - tappedAt < UNDO_WINDOW_MS ? (): void => send('undo', lastTap) : undefined,
  };
}
