const listeners = new Set<(url: string) => void>();

export function openLink(url: string): void {
  for (const listener of listeners) listener(url);
}

export function onLink(listener: (url: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
