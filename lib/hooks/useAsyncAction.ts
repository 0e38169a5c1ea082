import { useRef, useState } from 'react';

/** Tracks an action for a button: one run at a time, with its pending and failed states. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown> | unknown,
) {
  // A ref, because a second tap can arrive before the pending state has rendered.
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('pending');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
