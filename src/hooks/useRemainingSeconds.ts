import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Reads the clock on each tick, so the result stays correct after JS timers were suspended. */
export function useRemainingSeconds(endsAtMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((endsAtMs - Date.now()) / 1000)),
  );
}
