import { AppState } from 'react-native';

import { calculateBackoffMs } from '@/logic/backoff';
import type { NetworkMonitor } from '@/services/device/network';
import type { RecordStore } from '@/storage/recordStore';

import { listChanges } from './pushBatch';
import type { SyncClient } from './syncClient';

const EDIT_DEBOUNCE_MS = 800;
const POLL_INTERVAL_MS = 120_000;
const RETRY_BACKOFF = { minDelayMs: 2_000, maxDelayMs: 60_000 };

/**
 * Syncs at start, after edits, on reconnection, when the app enters or leaves the foreground and
 * periodically. Returns a function that stops it.
 */
export function startAutoSync(
  sync: SyncClient,
  store: RecordStore,
  network: NetworkMonitor,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timeoutId);
    if (!isStopped) timeoutId = setTimeout(runSync, delayMs);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timeoutId);
    if (await sync.syncRecords()) {
      failureCount = 0;
      scheduleSync(POLL_INTERVAL_MS);
    } else {
      scheduleSync(calculateBackoffMs(failureCount, RETRY_BACKOFF));
      failureCount += 1;
    }
  }

  const unsubscribeFromStore = store.state.subscribe((data, previousData) => {
    if (data.collections !== previousData.collections && listChanges(store, 'pending').length > 0) {
      scheduleSync(EDIT_DEBOUNCE_MS);
    }
  });
  const unsubscribeFromNetwork = network.subscribe(() => {
    if (network.isOnline()) void runSync();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'inactive') void runSync();
  });
  void runSync();

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
