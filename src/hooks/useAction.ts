import { useRef, useState } from 'react';

const WRITE_FAILED = 'Could not store that change. Check this device’s free space and try again.';

export type Action = ReturnType<typeof useAction>;

/** Runs a screen's writes, and holds the error to show when the latest one failed. */
export function useAction() {
  const running = useRef(false);
  const [error, setError] = useState<string>();

  /** For writes that follow typing, where every one must run. */
  const watch = (write: Promise<unknown>, failure?: string) =>
    write.then(
      () => setError(undefined),
      () => setError(failure ?? WRITE_FAILED),
    );

  /** For buttons: taps that land while the action runs are ignored. */
  async function run(action: () => Promise<unknown>, failure?: string) {
    if (running.current) return;
    running.current = true;
    await watch(action(), failure);
    running.current = false;
  }

  return { run, watch, error };
}
