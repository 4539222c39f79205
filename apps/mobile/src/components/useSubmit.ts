import { useRef, useState } from 'react';

export type SubmitResult = 'done' | 'stay' | 'failed';

export interface Submission {
  hasFailed: boolean;
  isPending: () => boolean;
  submit: () => void;
}

/** Ignores `submit` while `action` is pending, and after it has resolved to "done". */
export function useSubmit(action: () => Promise<SubmitResult>, onDone?: () => void): Submission {
  const status = useRef<SubmitResult | 'idle' | 'pending'>('idle');
  const [hasFailed, setFailed] = useState(false);

  async function runAction(): Promise<void> {
    if (status.current === 'pending' || status.current === 'done') return;
    status.current = 'pending';
    const result = await action().catch((): SubmitResult => 'failed');
    status.current = result;
    setFailed(result === 'failed');
    if (result === 'done') onDone?.();
  }

  return {
    hasFailed,
    isPending: () => status.current === 'pending',
    submit: () => void runAction(),
  };
}
