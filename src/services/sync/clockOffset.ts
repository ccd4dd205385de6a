import { clockOffsetMsValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

/**
 * The server read `serverTimeMs` between `sentAtMs` and now, which bounds the offset. A stored
 * offset within those bounds is kept, so a slow response does not degrade a good estimate.
 */
export function updateClockOffset(
  store: RecordStore,
  serverTimeMs: number,
  sentAtMs: number,
): void {
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - sentAtMs;
  const offsetMs = store.getLocalValue(clockOffsetMsValue);
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    store.setLocalValue(clockOffsetMsValue, Math.round((minOffsetMs + maxOffsetMs) / 2));
  }
}
