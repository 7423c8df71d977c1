import { useEffect } from 'react';
import { useAwaited } from './useAwaited';

const loaded = new WeakMap<object, unknown>();

async function remember<Value>(load: () => Promise<Value>) {
  const value = await load();
  loaded.set(load, value);
  return value;
}

/** Code or data loaded on first use. Suspense would hold it back 300 ms behind its fallback. */
export function useLazy<Value>(load: () => Promise<Value>): Value | undefined {
  const [value, track] = useAwaited(loaded.get(load) as Value | undefined);
  useEffect(() => {
    if (value === undefined) track(remember(load));
  }, [load, track, value]);
  return value;
}
