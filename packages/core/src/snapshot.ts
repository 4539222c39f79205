import { isEdited } from './bottle';
import type { Bottle } from './schemas/bottle';
import {
  COMPANION_FORMAT_VERSION,
  type QueueEntry,
  type Snapshot,
  type SnapshotStamp,
} from './schemas/companion';
import type { Settings } from './schemas/settings';
import { summarizeDay } from './summary';
import { localDay, toLocalIso } from './time';

// Together these keep a snapshot under 16 kB.
const MAX_RECENT_BOTTLES = 64;
const MAX_ACKNOWLEDGEMENTS = 140;

interface SnapshotSources {
  stamp: SnapshotStamp;
  settings: Pick<Settings, 'usualAmountMl' | 'unit'>;
  /** Live bottles, newest first. */
  recent: readonly Bottle[];
  /** Most important first. */
  acknowledged: readonly string[];
  blockedFrom: number | null;
  now: number;
}

export function queueEntryKey(kind: QueueEntry['kind'], logId: string): string {
  return `${logId}.${kind}`;
}

/**
 * A revision follows the wall clock, so that a phone restored from a backup is ahead of its
 * watch, and never goes back, so that a clock change can't make a new snapshot look old.
 */
export function nextStamp(previous: SnapshotStamp, now: number): SnapshotStamp {
  return { installId: previous.installId, revision: Math.max(previous.revision + 1, now) };
}

export function buildSnapshot(sources: SnapshotSources): Snapshot {
  const { stamp, settings, recent, acknowledged, blockedFrom, now } = sources;
  const today = summarizeDay(recent, localDay(now));
  return {
    version: COMPANION_FORMAT_VERSION,
    installId: stamp.installId,
    revision: stamp.revision,
    lastAmountMl: recent[0]?.amountMl ?? null,
    loggedAt: recent[0]?.loggedAt ?? null,
    todayTotalMl: today.totalMl,
    todayCount: today.bottles.length,
    usualAmountMl: settings.usualAmountMl,
    unit: settings.unit,
    todayStartsAt: toLocalIso(today.day.start),
    recent: recent.slice(0, MAX_RECENT_BOTTLES).map((bottle) => ({
      id: bottle.id,
      amountMl: bottle.amountMl,
      loggedAt: bottle.loggedAt,
      source: bottle.source,
      edited: isEdited(bottle),
    })),
    acknowledged: [...new Set(acknowledged)].slice(0, MAX_ACKNOWLEDGEMENTS),
    blockedFrom: blockedFrom === null ? null : toLocalIso(blockedFrom),
  };
}
