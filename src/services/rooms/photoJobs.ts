import { isAxiosError } from 'axios';

import { isAwaitingAnalysis, type RatedPhoto, type RoomPhoto } from '@/logic/rooms/photos';
import { getErrorCode, getHttpStatus, isConnectionError } from '@/services/api/errors';
import type { PhotoServices } from '@/services/photos/preparePhoto';
import { uploadPhoto } from '@/services/photos/uploadPhoto';
import type { MemberSession } from '@/services/session/memberSession';
import type { RecordStore } from '@/storage/recordStore';

import { photoQueueStatus } from './photoQueueStatus';
import { saveSuggestedPlan } from './plans';
import { fetchAnalysis, fetchSuggestedPlan } from './requests';

export interface JobContext extends Pick<MemberSession, 'api' | 'store' | 'sync'> {
  services: PhotoServices;
  signal: AbortSignal;
}

export type JobOutcome = 'finished' | 'retry';

/** Returns the stored version of `photo`, unless its attempt was cancelled or superseded. */
function getAwaitingPhoto(store: RecordStore, photo: RoomPhoto): RoomPhoto | undefined {
  const storedPhoto = store.getRecord('roomPhoto', photo.id);
  const isSameAttempt = storedPhoto?.analysisAttemptId === photo.analysisAttemptId;
  return isSameAttempt && isAwaitingAnalysis(storedPhoto) ? storedPhoto : undefined;
}

function deferAnalysis(store: RecordStore, photo: RoomPhoto): JobOutcome {
  if (getAwaitingPhoto(store, photo)?.analysisStatus === 'pending') {
    store.updateRecord('roomPhoto', photo.id, { analysisStatus: 'queued_offline' });
  }
  return 'retry';
}

function handleAnalysisError(context: JobContext, photo: RoomPhoto, error: unknown): JobOutcome {
  const { store, signal } = context;
  if (signal.aborted || !getAwaitingPhoto(store, photo)) return 'finished';
  if (isConnectionError(error) || getHttpStatus(error) === 401) return deferAnalysis(store, photo);
  const analysisErrorCode = getErrorCode(error) ?? null;
  store.updateRecord('roomPhoto', photo.id, {
    analysisStatus: 'failed',
    analysisErrorCode,
    // Clearing mediaId makes the next attempt upload the file again.
    ...(analysisErrorCode === 'media_not_found' && { mediaId: null }),
  });
  return 'finished';
}

/** Resolves to the new mediaId, or to null if the file is on another phone. */
async function uploadRoomPhoto(context: JobContext, photo: RoomPhoto): Promise<string | null> {
  const { api, store, services, signal } = context;
  const { id: photoId, width, height } = photo;
  const uri = await services.photoFiles.getPhotoUri(photoId);
  if (uri === null) return null;
  const image = { uri, width, height };

  // Deleting the photo, or rating it instead, withdraws the consent to upload it.
  const abortController = new AbortController();
  const abortUpload = (): void => abortController.abort();
  signal.addEventListener('abort', abortUpload);
  const unsubscribe = store.state.subscribe(() => {
    if (!getAwaitingPhoto(store, photo)) abortUpload();
  });
  const { mediaId } = await uploadPhoto(api, services, image, {
    roomPhotoId: photoId,
    signal: abortController.signal,
    onProgress: (progress) => photoQueueStatus.setState({ upload: { photoId, progress } }),
  }).finally(() => {
    signal.removeEventListener('abort', abortUpload);
    unsubscribe();
  });
  store.updateRecord('roomPhoto', photoId, { mediaId });
  return mediaId;
}

/** Uploads and analyses `photo`. A 5xx defers an upload, but fails an analysis. */
export async function runAnalysisJob(context: JobContext, photo: RoomPhoto): Promise<JobOutcome> {
  const { api, store, sync, signal } = context;
  // The server needs the Room only for the analysis, so the sync runs alongside the upload.
  const roomSync = sync.syncRecords();
  let mediaId = photo.mediaId;
  try {
    mediaId ??= await uploadRoomPhoto(context, photo);
    if (mediaId === null) return 'finished';
    if (!(await roomSync)) return deferAnalysis(store, photo);

    const body = { mediaId, attemptId: photo.analysisAttemptId ?? undefined };
    const { retakeReason, ...plan } = await fetchAnalysis(api, photo.roomId, body, signal);
    const storedPhoto = getAwaitingPhoto(store, photo);
    if (storedPhoto) {
      const changes = { analysisStatus: 'done', severitySource: 'analyser', retakeReason } as const;
      saveSuggestedPlan(store, { ...storedPhoto, ...changes }, plan);
    }
    return 'finished';
  } catch (error) {
    const isUploadServerError = mediaId === null && (getHttpStatus(error) ?? 0) >= 500;
    if (isUploadServerError) return deferAnalysis(store, photo);
    return handleAnalysisError(context, photo, error);
  } finally {
    photoQueueStatus.setState({ upload: null });
  }
}

/** Fetches steps for the severity of `photo`. The request stays queued until it succeeds. */
export async function runPlanJob(context: JobContext, photo: RatedPhoto): Promise<JobOutcome> {
  const { api, store, sync, signal } = context;
  if (!(await sync.syncRecords())) return 'retry';
  const body = { severity: photo.severity, mediaId: photo.mediaId };
  try {
    const plan = await fetchSuggestedPlan(api, photo.roomId, body, signal);
    // An edit during the request has queued another job, which makes this response stale.
    const isCurrent = store.getRecord('roomPhoto', photo.id)?.updatedAt === photo.updatedAt;
    if (isCurrent) saveSuggestedPlan(store, photo, plan);
    return 'finished';
  } catch (error) {
    if (isAxiosError(error)) return 'retry';
    throw error;
  }
}
