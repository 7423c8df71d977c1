import { useCallback, useState } from 'react';

/** The value of the latest promise handed to `track`. A rejection goes to the error boundary. */
export function useAwaited<Value>(initial?: Value) {
  const [state, setState] = useState<{ value?: Value } | { error: unknown }>({ value: initial });
  const track = useCallback((promise: Promise<Value>) => {
    promise.then(
      (value) => setState({ value }),
      (error: unknown) => setState({ error }),
    );
  }, []);
  if ('error' in state) throw state.error;
  return [state.value, track] as const;
}
