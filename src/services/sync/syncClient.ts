import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Schemas } from '@/logic/records';
import type { ApiClient } from '@/services/api/client';
import { getProgress } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';
import type { StorePersister } from '@/storage/storePersister';

import { updateClockOffset } from './clockOffset';
import {
  acknowledgeBatch,
  mergePulledPages,
  requeueAllRecords,
  requeueChanges,
} from './mergeChanges';
import { listChanges, selectPushBatch, serializeBatch, type Change } from './pushBatch';
import {
  accountStatusValue,
  isAccountRestored,
  lastSyncedAtValue,
  syncPositionValue,
  type SyncPosition,
} from './syncValues';

// Android's timeout covers the whole transfer, and a request or a page holds up to 1 MB.
const SYNC_TIMEOUT_MS = 60_000;

type Snapshot = Schemas['ProgressSnapshot'];
type SyncResponse = Schemas['SyncResponse'];

interface SyncStatus {
  isSyncing: boolean;
  /** Error of the last attempt, or null if it succeeded. */
  error: unknown;
}

export class SyncClient {
  readonly status = createStore<SyncStatus>(() => ({ isSyncing: false, error: null }));
  private position: SyncPosition;
  private sentSnapshot: Snapshot | null = null;
  private activeAttempt: Promise<boolean> = Promise.resolve(true);
  private queuedAttempt: Promise<boolean> | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
    private readonly persister: StorePersister,
  ) {
    this.position = store.getLocalValue(syncPositionValue);
  }

  /**
   * Pushes every pending change and pulls every remote change, after any attempt in progress.
   * Resolves to false on failure; `status` then holds the error.
   */
  syncRecords(): Promise<boolean> {
    this.queuedAttempt ??= this.activeAttempt.then(() => {
      this.queuedAttempt = null;
      this.activeAttempt = this.runAttempt();
      return this.activeAttempt;
    });
    return this.queuedAttempt;
  }

  async syncRecordsOrThrow(): Promise<void> {
    if (!(await this.syncRecords())) throw this.status.getState().error;
  }

  retryRejectedRecords(): Promise<boolean> {
    requeueChanges(this.store, listChanges(this.store, 'rejected'));
    return this.syncRecords();
  }

  private async runAttempt(): Promise<boolean> {
    this.status.setState({ isSyncing: true });
    try {
      do {
        await this.pullRemainingPages(await this.pushBatch());
      } while (listChanges(this.store, 'pending').length > 0 || this.getUnsentSnapshot());
      this.status.setState({ isSyncing: false, error: null });
      return true;
    } catch (error) {
      this.status.setState({ isSyncing: false, error });
      return false;
    }
  }

  private async pushBatch(): Promise<SyncResponse> {
    const batch = selectPushBatch(this.store);
    const snapshot = this.getUnsentSnapshot();
    const response = await this.sendRequest(this.position, batch, snapshot);
    acknowledgeBatch(this.store, batch, response.rejections);
    this.sentSnapshot = snapshot ?? this.sentSnapshot;
    return response;
  }

  /** Merges all pages at once, because a merge per page would rewrite every shard per page. */
  private async pullRemainingPages(firstPage: SyncResponse): Promise<void> {
    const pages = [firstPage];
    let lastPage = firstPage;
    try {
      while (lastPage.hasMore) {
        lastPage = await this.sendRequest(lastPage, [], null);
        pages.push(lastPage);
      }
    } finally {
      await this.storePages(pages, lastPage);
    }
    if (!shallow(lastPage.account, this.store.getLocalValue(accountStatusValue))) {
      this.store.setLocalValue(accountStatusValue, lastPage.account);
    }
    this.store.setLocalValue(lastSyncedAtValue, new Date().toISOString());
  }

  private async storePages(
    pages: readonly SyncResponse[],
    { cursor, syncEpoch }: SyncPosition,
  ): Promise<void> {
    // A new syncEpoch means that the server was restored from a backup and may lack any record.
    if (this.position.syncEpoch !== null && this.position.syncEpoch !== syncEpoch) {
      requeueAllRecords(this.store);
      this.sentSnapshot = null;
    }
    mergePulledPages(this.store, pages);
    this.position = { cursor, syncEpoch };
    // The stored cursor must never be ahead of the stored records.
    if (await this.persister.flushChanges()) {
      this.store.setLocalValue(syncPositionValue, this.position);
    }
  }

  private async sendRequest(
    { cursor, syncEpoch }: SyncPosition,
    batch: readonly Change[],
    snapshot: Snapshot | null,
  ): Promise<SyncResponse> {
    const body: Schemas['SyncRequest'] = { cursor, syncEpoch, snapshot, ...serializeBatch(batch) };
    const sentAtMs = Date.now();
    const { data } = await this.api.post<SyncResponse>('/sync', body, { timeout: SYNC_TIMEOUT_MS });
    updateClockOffset(this.store, Date.parse(data.serverTime), sentAtMs);
    return data;
  }

  private getUnsentSnapshot(): Snapshot | null {
    if (!isAccountRestored(this.store)) return null;
    const { totalXp, currentStreak, longestStreak, lastActiveDate, level, stage } = getProgress(
      this.store,
    );
    const snapshot = { totalXp, currentStreak, longestStreak, lastActiveDate, level, stage };
    return shallow<Snapshot | null>(snapshot, this.sentSnapshot) ? null : snapshot;
  }
}
