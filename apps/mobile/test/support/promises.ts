export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A killed process never continues, so its pending calls never settle. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
