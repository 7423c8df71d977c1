import { useSyncExternalStore } from 'react';
import { watchClock } from '../services/clock';

/** A value worked out from the time. The caller renders again only when that value changes. */
export function useClock<Value extends string | number | boolean>(read: (now: number) => Value) {
  return useSyncExternalStore(watchClock, () => read(Date.now()));
}
