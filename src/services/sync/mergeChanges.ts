import { groupBy } from '@/logic/collections';
import type { Schemas } from '@/logic/records';
import type { RecordStore } from '@/storage/recordStore';
import { getEntry, listAllEntries, RECORD_TYPES, type Entry } from '@/storage/shards';

import type { Change } from './pushBatch';

function putChanges(store: RecordStore, changes: readonly Change[]): void {
  for (const [type, typeChanges] of groupBy(changes, (change) => change.type)) {
    const entries = typeChanges.map((change) => change.entry);
    store.putEntries(type, entries);
  }
}

function getStoredEntry(store: RecordStore, { type, entry }: Change): Entry | undefined {
  return getEntry(store.getCollection(type), entry.record.id);
}

/** Marks `batch` as synced or rejected. A record edited since the push stays pending. */
export function acknowledgeBatch(
  store: RecordStore,
  batch: readonly Change[],
  rejections: readonly Schemas['Rejection'][],
): void {
  const acknowledgedChanges = batch
    .filter((change) => getStoredEntry(store, change) === change.entry)
    .map(({ type, entry: { record } }): Change => {
      const rejection = rejections.find((item) => item.type === type && item.id === record.id);
      return rejection
        ? { type, entry: { record, syncState: 'rejected', rejectionMessage: rejection.message } }
        : { type, entry: { record, syncState: 'synced' } };
    });
  putChanges(store, acknowledgedChanges);
}

/** Omits the record types of a newer server that this version of the app does not have. */
function listPulledChanges({ records, tombstones }: Schemas['SyncResponse']): Change[] {
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    for (const { id, deletedAt } of tombstones.filter((tombstone) => tombstone.type === type)) {
      const record = { id, updatedAt: deletedAt, isDeleted: true } as const;
      changes.push({ type, entry: { record, syncState: 'synced' } });
    }
    for (const record of records[type] ?? []) {
      changes.push({ type, entry: { record, syncState: 'synced' } });
    }
  }
  return changes;
}

/** Stores the server's version of each record, unless an unsynced local version is newer. */
export function mergePulledPages(
  store: RecordStore,
  pages: readonly Schemas['SyncResponse'][],
): void {
  const winningChanges = pages.flatMap(listPulledChanges).filter((change) => {
    const storedEntry = getStoredEntry(store, change);
    return (
      !storedEntry ||
      storedEntry.syncState === 'synced' ||
      storedEntry.record.updatedAt <= change.entry.record.updatedAt
    );
  });
  putChanges(store, winningChanges);
}

/** Queues `changes` for another push, with their timestamps unchanged. */
export function requeueChanges(store: RecordStore, changes: readonly Change[]): void {
  putChanges(
    store,
    changes.map(({ type, entry }) => ({
      type,
      entry: { record: entry.record, syncState: 'pending' },
    })),
  );
}

export function requeueAllRecords(store: RecordStore): void {
  const changes = RECORD_TYPES.flatMap((type) =>
    listAllEntries(store.getCollection(type)).map((entry) => ({ type, entry })),
  );
  requeueChanges(store, changes);
}
