import { AppState } from 'react-native';

/** Polls, because nothing announces a changed clock or time zone, and timers sleep with the app. */
export function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 500);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}
