import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `listener` at the start of each minute and on each app state change. */
export function subscribeToClock(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeoutId = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}
