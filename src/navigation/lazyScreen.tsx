import type { ComponentType } from 'react';
import { Loading } from '../components/ui/Placeholder';
import { useLazy } from '../hooks/useLazy';

/** A screen whose code, and whose libraries, load when it is first opened. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const loadScreen = async () => ({ Screen: await load() });
  return function LazyScreen(props: Props) {
    const loaded = useLazy(loadScreen);
    return loaded ? <loaded.Screen {...props} /> : <Loading />;
  };
}
