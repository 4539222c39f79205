import { queueEntryKey, type QueueEntry } from '@milkmark/core';
import type { CompanionChannel } from '../../../src/services/CompanionChannel';
import { standIns } from '../standInState';

const fileName = ({ kind, log }: QueueEntry): string => queueEntryKey(kind, log.id);

export const browserCompanions: CompanionChannel = {
  readQueue: () =>
    Promise.resolve(
      standIns
        .getState()
        .queue.map((entry) => ({ name: fileName(entry), text: JSON.stringify(entry) })),
    ),
  readSnapshot: () => Promise.resolve(standIns.getState().snapshots.widget),
  removeFromQueue(names) {
    standIns.setState(({ queue }) => ({
      queue: queue.filter((entry) => !names.includes(fileName(entry))),
    }));
    return Promise.resolve();
  },
  publishSnapshot(text) {
    standIns.setState(({ snapshots, isPhoneReachable }) => ({
      snapshots: { widget: text, watch: isPhoneReachable ? text : snapshots.watch },
    }));
    return Promise.resolve();
  },
  onMergeRequest(listener) {
    standIns.subscribe(({ queue, isAppInBackground }, previous) => {
      if (queue.length > previous.queue.length && !isAppInBackground) listener();
    });
  },
  finishMerge: () => undefined,
};

export function sendFromSurface(entry: QueueEntry): void {
  standIns.setState(({ queue, outbox, isPhoneReachable }) =>
    entry.log.source === 'watch' && !isPhoneReachable
      ? { outbox: [...outbox, entry] }
      : { queue: [...queue, entry] },
  );
}

export function setPhoneReachable(isPhoneReachable: boolean): void {
  standIns.setState({ isPhoneReachable });
  if (!isPhoneReachable) return;
  standIns.setState(({ queue, outbox, snapshots: { widget } }) => ({
    queue: [...queue, ...outbox],
    outbox: [],
    snapshots: { widget, watch: widget },
  }));
}
