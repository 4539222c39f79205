import { onHint } from './hints';
import NativeMilkmark from './NativeMilkmark';

/** Swift holds a link until it is taken, because one can arrive while JavaScript is starting. */
export function onLink(listener: (url: string) => void): () => void {
  const take = (): void => void NativeMilkmark.takeLink().then((url) => url && listener(url));
  take();
  return onHint('link', take);
}
