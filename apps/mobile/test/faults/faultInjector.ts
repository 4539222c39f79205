import { createPendingPromise, flushMicrotasks } from '../support/promises';

const READ_FAULTS = ['failure', 'stall'];
const WRITE_FAULTS = [...READ_FAULTS, 'failureAfterWrite', 'killBeforeWrite', 'killAfterWrite'];

/** Returns a `MemoryStorage.around` hook that faults one call in three and counts each fault. */
export function createFaultInjector(random, faultCounts, onKill) {
  function killProcess() {
    onKill();
    return createPendingPromise();
  }

  return async (callType, performCall) => {
    if (random.below(3) > 0) return performCall();
    const fault = random.pick(callType === 'write' ? WRITE_FAULTS : READ_FAULTS);
    faultCounts[fault]++;

    switch (fault) {
      case 'stall':
        await flushMicrotasks();
        return performCall();
      case 'failure':
        throw new Error(`Injected ${callType} failure`);
      case 'failureAfterWrite':
        performCall();
        throw new Error('Injected failure after a committed write');
      case 'killBeforeWrite':
        return killProcess();
      case 'killAfterWrite':
        performCall();
        return killProcess();
    }
  };
}

export function createFaultCounts() {
  return Object.fromEntries(WRITE_FAULTS.map((fault) => [fault, 0]));
}
