import type { RecordType, Schemas } from '@/logic/records';
import type { RecordStore } from '@/storage/recordStore';
import { isTombstone, listUnsyncedEntries, RECORD_TYPES, type Entry } from '@/storage/shards';

const MAX_BATCH_RECORD_COUNT = 500;
// One UTF-16 code unit takes at most 3 bytes of UTF-8, which keeps a request body under 1 MB.
const MAX_BATCH_JSON_LENGTH = 300_000;

export interface Change {
  type: RecordType;
  entry: Entry;
}

/** Returns the pending and the rejected changes of every record type. */
export function listUnsyncedChanges(store: RecordStore): Change[] {
  return RECORD_TYPES.flatMap((type) =>
    listUnsyncedEntries(store.getCollection(type)).map((entry) => ({ type, entry })),
  );
}

export function listChanges(store: RecordStore, syncState: 'pending' | 'rejected'): Change[] {
  return listUnsyncedChanges(store).filter(({ entry }) => entry.syncState === syncState);
}

/** Returns the pending changes that fit into one request. */
export function selectPushBatch(store: RecordStore): Change[] {
  const batch: Change[] = [];
  let jsonLength = 0;
  for (const change of listChanges(store, 'pending').slice(0, MAX_BATCH_RECORD_COUNT)) {
    jsonLength += JSON.stringify(change.entry.record).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

export function serializeBatch(
  batch: readonly Change[],
): Pick<Schemas['SyncRequest'], 'records' | 'tombstones'> {
  const records: Partial<Record<RecordType, Entry['record'][]>> = {};
  const tombstones: Schemas['Tombstone'][] = [];
  for (const { type, entry } of batch) {
    const { record } = entry;
    if (isTombstone(record)) tombstones.push({ type, id: record.id, deletedAt: record.updatedAt });
    else (records[type] ??= []).push(record);
  }
  return { records: records as Schemas['RecordSet'], tombstones };
}
