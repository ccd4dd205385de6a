import { groupBy, memoizeByReference } from '@/logic/collections';
import type { RecordOf, RecordType } from '@/logic/records';

/** Marks a deleted record. `updatedAt` is the time of deletion. */
export interface Tombstone {
  id: string;
  updatedAt: string;
  isDeleted: true;
}

/** A record and its sync state, stored together so that they cannot diverge. */
export interface Entry<Type extends RecordType = RecordType> {
  record: RecordOf<Type> | Tombstone;
  syncState: 'pending' | 'synced' | 'rejected';
  rejectionMessage?: string;
}

/** The unit of copying in memory and of writing to storage. */
type Shard = readonly Entry[];
export type Collection = readonly Shard[];
export type Collections = Readonly<Record<RecordType, Collection>>;

/** Part of the storage format, as is `getShardIndex`: a change needs a migration. */
const SHARD_COUNTS: Record<RecordType, number> = {
  profile: 1,
  pet: 1,
  preferences: 1,
  guidelinesAcceptance: 1,
  room: 1,
  roomPhoto: 16,
  plan: 4,
  planStep: 16,
  goal: 64,
  goalSchedule: 1,
  xpAward: 64,
  userBadge: 1,
  accessoryUnlock: 1,
  tipRead: 1,
  safetyCheck: 1,
  journalEntry: 128,
  sortingSession: 8,
  acquiringPause: 16,
  focusPreset: 1,
};

export const RECORD_TYPES = Object.keys(SHARD_COUNTS) as RecordType[];

export function createCollections(
  getEntries: (type: RecordType, shardIndex: number) => Entry[],
): Collections {
  const collections = {} as Record<RecordType, Collection>;
  for (const type of RECORD_TYPES) {
    collections[type] = Array.from({ length: SHARD_COUNTS[type] }, (_, shardIndex) =>
      getEntries(type, shardIndex),
    );
  }
  return collections;
}

function getShardIndex(collection: Collection, id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) >>> 0;
  }
  return hash % collection.length;
}

export function isTombstone(record: Entry['record']): record is Tombstone {
  return 'isDeleted' in record;
}

/** Of two entries with the same record id, the later one is kept. */
function mapEntriesById(entries: readonly Entry[]): Map<string, Entry> {
  const entriesById = new Map<string, Entry>();
  for (const entry of entries) entriesById.set(entry.record.id, entry);
  return entriesById;
}

// A shard is indexed on its first lookup, because start-up looks up only a few records.
const getEntriesById = memoizeByReference(mapEntriesById);

export function getEntry(collection: Collection, id: string): Entry | undefined {
  const shard = collection[getShardIndex(collection, id)];
  return shard && getEntriesById(shard).get(id);
}

/** Returns `collection` with `entries` inserted or replaced. Unaffected shards are not copied. */
export function putEntries(collection: Collection, entries: readonly Entry[]): Collection {
  const entriesByShard = groupBy(entries, (entry) => getShardIndex(collection, entry.record.id));
  return collection.map((shard, shardIndex) => {
    const shardEntries = entriesByShard.get(shardIndex);
    return shardEntries ? Array.from(mapEntriesById(shard.concat(shardEntries)).values()) : shard;
  });
}

/** Creates a memoized query over a collection that reruns `select` only for changed shards. */
function createCollectionQuery<Result>(
  select: (entries: Shard) => readonly Result[],
): (collection: Collection) => readonly Result[] {
  const queryShard = memoizeByReference(select);
  return memoizeByReference((collection: Collection) =>
    ([] as Result[]).concat(...collection.map(queryShard)),
  );
}

export const listAllEntries = createCollectionQuery((entries) => entries);

export const listUnsyncedEntries = createCollectionQuery((entries) =>
  entries.filter((entry) => entry.syncState !== 'synced'),
);

export const listLiveRecords = createCollectionQuery((entries) =>
  entries.map((entry) => entry.record).filter((record) => !isTombstone(record)),
);
