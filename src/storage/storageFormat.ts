import type { RecordType } from '@/logic/records';

import type { KeyValueStorage } from './keyValueStorage';
import type { MemberData } from './recordStore';
import { createCollections, RECORD_TYPES, type Entry } from './shards';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const LOCAL_VALUE_PREFIX = 'local:';
const IOS_MAX_INLINE_LENGTH = 1024;

function getKeyPrefix(userId: string): string {
  return `member:${userId}:`;
}

function getShardKey(type: RecordType, shardIndex: number): string {
  return `records:${type}:${shardIndex}`;
}

/**
 * Pads the JSON so that iOS keeps it in its own, atomically replaced file. When a value shrinks to
 * IOS_MAX_INLINE_LENGTH, AsyncStorage deletes its file before it has stored the new value.
 */
function serializeValue(value: unknown): string {
  return JSON.stringify(value).padEnd(IOS_MAX_INLINE_LENGTH + 1);
}

async function listMemberKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const keyPrefix = getKeyPrefix(userId);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Reads all data of `userId`. Rejects, having written nothing, if any value is unreadable. */
export async function readMemberData(
  storage: KeyValueStorage,
  userId: string,
): Promise<MemberData> {
  const keyPrefix = getKeyPrefix(userId);
  const values = new Map<string, unknown>();
  for (const [key, json] of await storage.multiGet(await listMemberKeys(storage, userId))) {
    // On iOS, an interrupted removal leaves a listed key without a value.
    if (json !== null) values.set(key.slice(keyPrefix.length), JSON.parse(json));
  }

  const formatVersion = values.get(FORMAT_VERSION_KEY);
  if (values.size === 0) {
    await storage.multiSet([[keyPrefix + FORMAT_VERSION_KEY, JSON.stringify(FORMAT_VERSION)]]);
  } else if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`);
  }

  const localValues: Record<string, unknown> = {};
  for (const [key, value] of values) {
    if (key.startsWith(LOCAL_VALUE_PREFIX)) {
      localValues[key.slice(LOCAL_VALUE_PREFIX.length)] = value;
    }
  }
  const collections = createCollections(
    (type, shardIndex) => (values.get(getShardKey(type, shardIndex)) ?? []) as Entry[],
  );
  return { collections, localValues };
}

/** Writes the shards and local values of `data` that differ, by reference, from `storedData`. */
export async function writeMemberData(
  storage: KeyValueStorage,
  userId: string,
  data: MemberData,
  storedData: MemberData,
): Promise<void> {
  const changedValues: [string, unknown][] = [];
  for (const type of RECORD_TYPES) {
    data.collections[type].forEach((shard, shardIndex) => {
      if (shard !== storedData.collections[type][shardIndex]) {
        changedValues.push([getShardKey(type, shardIndex), shard]);
      }
    });
  }
  for (const [key, value] of Object.entries(data.localValues)) {
    if (value !== undefined && value !== storedData.localValues[key]) {
      changedValues.push([LOCAL_VALUE_PREFIX + key, value]);
    }
  }
  const removedKeys = Object.keys(storedData.localValues).filter(
    (key) => data.localValues[key] === undefined,
  );

  // Removals come last, so a draft outlives a failed write of the record that replaces it.
  const keyPrefix = getKeyPrefix(userId);
  if (changedValues.length > 0) {
    await storage.multiSet(
      changedValues.map(([key, value]) => [keyPrefix + key, serializeValue(value)]),
    );
  }
  if (removedKeys.length > 0) {
    await storage.multiRemove(removedKeys.map((key) => keyPrefix + LOCAL_VALUE_PREFIX + key));
  }
}

export async function removeMemberData(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.multiRemove(await listMemberKeys(storage, userId));
}
