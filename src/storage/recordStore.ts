import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordOf, RecordType } from '@/logic/records';

import { clockOffsetMsValue, type LocalValue } from './localValues';
import {
  createCollections,
  getEntry,
  isTombstone,
  listLiveRecords,
  putEntries,
  type Collection,
  type Collections,
  type Entry,
} from './shards';

export interface MemberData {
  collections: Collections;
  localValues: Readonly<Record<string, unknown>>;
}

export type RecordInput<Type extends RecordType> = Omit<RecordOf<Type>, 'updatedAt'> & {
  id: string;
};

/** One member's records and local values, in memory. Every method is synchronous. */
export class RecordStore {
  readonly state: StoreApi<MemberData>;

  constructor(data: MemberData = { collections: createCollections(() => []), localValues: {} }) {
    this.state = createStore(() => data);
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    const record = getEntry(this.getCollection(type), id)?.record;
    return record && !isTombstone(record) ? (record as RecordOf<Type>) : undefined;
  }

  /** Returns the records of `type`, unordered. The array is the same until one of them changes. */
  listRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
    return listLiveRecords(this.getCollection(type)) as readonly RecordOf<Type>[];
  }

  isRecordDeleted(type: RecordType, id: string): boolean {
    const entry = getEntry(this.getCollection(type), id);
    return entry !== undefined && isTombstone(entry.record);
  }

  /** Creates, replaces or undeletes a record, and queues it for sync. */
  saveRecord<Type extends RecordType>(type: Type, input: RecordInput<Type>): RecordOf<Type> {
    const record = { ...input, updatedAt: this.getNextTimestamp(type, input.id) } as RecordOf<Type>;
    this.putEntries(type, [{ record, syncState: 'pending' }]);
    return record;
  }

  /** Merges `changes` into a record. Does nothing if the record is absent or deleted. */
  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordOf<Type>>,
  ): void {
    const record = this.getRecord(type, id);
    if (record) this.saveRecord(type, { ...record, ...changes });
  }

  deleteRecord(type: RecordType, id: string): void {
    const updatedAt = this.getNextTimestamp(type, id);
    this.putEntries(type, [{ record: { id, updatedAt, isDeleted: true }, syncState: 'pending' }]);
  }

  getLocalValue<Value>({ key, defaultValue }: LocalValue<Value>): Value {
    const value = this.state.getState().localValues[key];
    return value === undefined ? defaultValue : (value as Value);
  }

  setLocalValue<Value>({ key }: LocalValue<Value>, value: Value): void {
    this.state.setState(({ localValues }) => ({ localValues: { ...localValues, [key]: value } }));
  }

  removeLocalValue({ key }: LocalValue<unknown>): void {
    const localValues = { ...this.state.getState().localValues };
    delete localValues[key];
    this.state.setState({ localValues });
  }

  /** Returns entries with their sync state, tombstones included. Used by sync. */
  getCollection(type: RecordType): Collection {
    return this.state.getState().collections[type];
  }

  /** Stores `entries` with the timestamps and sync state that they have. Used by sync. */
  putEntries(type: RecordType, entries: readonly Entry[]): void {
    if (entries.length === 0) return;
    this.state.setState(({ collections }) => ({
      collections: { ...collections, [type]: putEntries(collections[type], entries) },
    }));
  }

  /** Returns the estimated server time, or 1 ms after the stored version if that is later. */
  private getNextTimestamp(type: RecordType, id: string): string {
    const serverTimeMs = Date.now() + this.getLocalValue(clockOffsetMsValue);
    const storedEntry = getEntry(this.getCollection(type), id);
    const minimumTimeMs = storedEntry ? Date.parse(storedEntry.record.updatedAt) + 1 : 0;
    return new Date(Math.max(serverTimeMs, minimumTimeMs)).toISOString();
  }
}
