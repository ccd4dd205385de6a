import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from './keyValueStorage';
import type { MemberData, RecordStore } from './recordStore';
import { writeMemberData } from './storageFormat';

/** Differs from every local value, so that the next write sets or removes its key. */
const UNKNOWN_VALUE = Symbol('unknown value');

/** Returns `storedData` after a failed write of `data`, which iOS may have applied in part. */
function invalidateLocalValues(storedData: MemberData, data: MemberData): MemberData {
  const localValues = { ...data.localValues, ...storedData.localValues };
  for (const key of Object.keys(localValues)) {
    if (data.localValues[key] !== storedData.localValues[key]) localValues[key] = UNKNOWN_VALUE;
  }
  return { ...storedData, localValues };
}

/** Writes each change of a RecordStore to storage. Changes made in one tick share one write. */
export class StorePersister {
  readonly status = createStore(() => ({ hasWriteFailed: false }));
  private storedData: MemberData;
  private writeQueue: Promise<boolean> = Promise.resolve(true);
  private isClosed = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    private readonly store: RecordStore,
  ) {
    this.storedData = store.state.getState();
    this.unsubscribe = store.state.subscribe(() => void this.flushChanges());
  }

  /** Writes all unwritten changes, those of failed writes included. Resolves to false on failure. */
  flushChanges(): Promise<boolean> {
    if (this.isClosed) return Promise.resolve(false);
    this.writeQueue = this.writeQueue.then(() => this.writeChanges());
    return this.writeQueue;
  }

  /** Makes a last attempt to write all unwritten changes, and ignores later changes. */
  async close(): Promise<void> {
    const lastWrite = this.flushChanges();
    this.isClosed = true;
    this.unsubscribe();
    await lastWrite;
  }

  private async writeChanges(): Promise<boolean> {
    const data = this.store.state.getState();
    if (data === this.storedData) return true;
    const isWritten = await writeMemberData(this.storage, this.userId, data, this.storedData).then(
      () => true,
      () => false,
    );
    this.storedData = isWritten ? data : invalidateLocalValues(this.storedData, data);
    this.status.setState({ hasWriteFailed: !isWritten });
    return isWritten;
  }
}
