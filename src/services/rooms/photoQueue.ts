import { AppState } from 'react-native';

import { calculateBackoffMs } from '@/logic/backoff';
import { isAwaitingAnalysis, isRated, type RoomPhoto } from '@/logic/rooms/photos';
import type { AppServices } from '@/services/device/appServices';
import { deleteTombstonedPhotos } from '@/services/photos/deleteMemberPhotos';
import type { PhotoServices } from '@/services/photos/preparePhoto';
import type { MemberSession } from '@/services/session/memberSession';

import { runAnalysisJob, runPlanJob, type JobContext, type JobOutcome } from './photoJobs';
import { photoQueueStatus } from './photoQueueStatus';
import { deleteOrphanedPhotos } from './rooms';

const RETRY_BACKOFF = { minDelayMs: 1_000, maxDelayMs: 60_000 };

function hasJob(photo: RoomPhoto): boolean {
  return isAwaitingAnalysis(photo) || photo.isPlanRequested;
}

async function runJob(context: JobContext, photoId: string): Promise<JobOutcome> {
  // The record is read again, because the member can cancel a job while an earlier one runs.
  const photo = context.store.getRecord('roomPhoto', photoId);
  const room = photo && context.store.getRecord('room', photo.roomId);
  if (!photo || !room || context.signal.aborted) return 'finished';
  if (isAwaitingAnalysis(photo)) return runAnalysisJob(context, photo);
  return photo.isPlanRequested && isRated(photo) ? runPlanJob(context, photo) : 'finished';
}

async function runAllJobs(context: JobContext): Promise<JobOutcome> {
  const outcomes: JobOutcome[] = [];
  for (const photo of context.store.listRecords('roomPhoto').filter(hasJob)) {
    outcomes.push(await runJob(context, photo.id));
  }
  return outcomes.includes('retry') ? 'retry' : 'finished';
}

/**
 * Runs the analyses and plan requests that RoomPhoto records hold, one at a time, and deletes the
 * files of deleted photos. Returns a function that stops it and aborts the request in progress.
 */
export function startPhotoQueue(
  { api, store, sync }: Pick<MemberSession, 'api' | 'store' | 'sync'>,
  services: PhotoServices & Pick<AppServices, 'network'>,
): () => void {
  const abortController = new AbortController();
  const context = { api, store, sync, services, signal: abortController.signal };
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRunRequested = false;

  async function runQueue(): Promise<void> {
    isRunning = true;
    isRunRequested = false;
    deleteOrphanedPhotos(store);
    void deleteTombstonedPhotos(services.photoFiles, store);
    const outcome = await runAllJobs(context).finally(() => {
      isRunning = false;
    });
    if (context.signal.aborted) return;
    failureCount = outcome === 'retry' ? failureCount + 1 : 0;
    photoQueueStatus.setState({ isWaitingToRetry: outcome === 'retry' });
    if (isRunRequested) {
      requestRun();
    } else if (outcome === 'retry') {
      timeoutId = setTimeout(runQueue, calculateBackoffMs(failureCount - 1, RETRY_BACKOFF));
    }
  }

  /** The timer coalesces the changes that one event handler makes. */
  function requestRun(): void {
    isRunRequested = true;
    clearTimeout(timeoutId);
    if (!isRunning) timeoutId = setTimeout(runQueue, 0);
  }

  const appStateSubscription = AppState.addEventListener('change', requestRun);
  const unsubscribeFromNetwork = services.network.subscribe(requestRun);
  const unsubscribeFromStore = store.state.subscribe(({ collections }, previousData) => {
    const { room, roomPhoto } = previousData.collections;
    if (collections.room !== room || collections.roomPhoto !== roomPhoto) requestRun();
  });
  requestRun();

  return () => {
    abortController.abort();
    clearTimeout(timeoutId);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromStore();
  };
}
