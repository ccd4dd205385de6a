import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from './keyValueStorage';
import type { MemberData, RecordStore } from './recordStore';
import { writeMemberData } from './storageFormat';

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

  /** Finishes queued writes and ignores later changes. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribe();
    await this.writeQueue;
  }

  private async writeChanges(): Promise<boolean> {
    const data = this.store.state.getState();
    if (data === this.storedData) return true;
    const isWritten = await writeMemberData(this.storage, this.userId, data, this.storedData).then(
      () => true,
      () => false,
    );
    if (isWritten) this.storedData = data;
    this.status.setState({ hasWriteFailed: !isWritten });
    return isWritten;
  }
}
