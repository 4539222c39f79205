import NativeMilkmark from './NativeMilkmark';

/** Hints sent before JavaScript listens are dropped. Returns the way to stop listening. */
export function onHint(name: 'merge' | 'link' | 'region', listener: () => void): () => void {
  const subscription = NativeMilkmark.onHint((hint) => {
    if (hint === name) listener();
  });
  return () => subscription.remove();
}
