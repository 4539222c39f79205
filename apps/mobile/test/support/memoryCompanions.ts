import { toLocalIso, type PendingLog, type Snapshot } from '@milkmark/core';
import { v4 as uuid } from 'uuid';
import type { CompanionChannel } from '../../src/services/CompanionChannel';

export class MemoryCompanions implements CompanionChannel {
  queue = new Map<string, string>();
  snapshotText: string | null = null;
  publishes = 0;
  mergeResults: boolean[] = [];
  requestMerge = () => {};

  get snapshot(): Snapshot {
    return JSON.parse(this.snapshotText ?? 'null');
  }

  enqueue(kind: 'log' | 'undo', log: PendingLog) {
    this.queue.set(`${log.id}.${kind}.json`, JSON.stringify({ version: 1, kind, log }));
  }

  async readQueue() {
    return [...this.queue].map(([name, text]) => ({ name, text }));
  }

  async removeFromQueue(names: string[]) {
    for (const name of names) this.queue.delete(name);
  }

  async readSnapshot() {
    return this.snapshotText;
  }

  async publishSnapshot(text: string) {
    this.snapshotText = text;
    this.publishes++;
  }

  onMergeRequest(listener: () => void) {
    this.requestMerge = listener;
  }

  finishMerge(succeeded: boolean) {
    this.mergeResults.push(succeeded);
  }
}

export function pendingLog(at: number, amountMl = 120, id = uuid()): PendingLog {
  return { id, amountMl, loggedAt: toLocalIso(at), source: 'watch', delivered: false };
}
