import type { CompanionChannel } from '../services/CompanionChannel';
import { onHint } from './hints';
import NativeMilkmark from './NativeMilkmark';

export const companions: CompanionChannel = {
  readQueue: () => NativeMilkmark.readQueue(),
  removeFromQueue: (names) => NativeMilkmark.removeFromQueue(names),
  readSnapshot: () => NativeMilkmark.readSnapshot(),
  publishSnapshot: (text) => NativeMilkmark.publishSnapshot(text),
  onMergeRequest: (listener) => onHint('merge', listener),
  finishMerge: (succeeded) => NativeMilkmark.finishMerge(succeeded),
};
