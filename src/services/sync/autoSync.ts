import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/device/network';
import type { RecordStore } from '@/storage/recordStore';

import { listChanges } from './pushBatch';
import type { SyncClient } from './syncClient';

const EDIT_DEBOUNCE_MS = 800;
const POLL_INTERVAL_MS = 120_000;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Syncs at start, after edits, on reconnection, when the app enters or leaves the foreground and
 * periodically. Returns a function that stops it.
 */
export function startAutoSync(
  sync: SyncClient,
  store: RecordStore,
  network: NetworkMonitor,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runSync, delayMs);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    if (await sync.syncRecords()) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      scheduleSync(POLL_INTERVAL_MS);
    } else {
      scheduleSync(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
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
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
