import { useRef, useState } from 'react';

export type SubmitResult = 'done' | 'stay' | 'failed';

export interface Submission {
  hasFailed: boolean;
  submit: () => void;
}

/** Runs a form's action once, however often it is tapped, unless it fails or asks to stay. */
export function useSubmit(action: () => Promise<SubmitResult>, onDone?: () => void): Submission {
  const isSpent = useRef(false);
  const [hasFailed, setFailed] = useState(false);

  async function run(): Promise<void> {
    if (isSpent.current) return;
    isSpent.current = true;
    const result = await action().catch(() => 'failed');
    isSpent.current = result === 'done';
    setFailed(result === 'failed');
    if (result === 'done') onDone?.();
  }

  return { hasFailed, submit: () => void run() };
}
