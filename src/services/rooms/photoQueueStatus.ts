import { createStore } from 'zustand/vanilla';

interface PhotoQueueStatus {
  /** Set from the first uploaded byte until the job ends. `progress` is from 0 to 1. */
  upload: { photoId: string; progress: number } | null;
  isWaitingToRetry: boolean;
}

/** The transient state of the photo queue. The jobs themselves are fields of RoomPhoto records. */
export const photoQueueStatus = createStore<PhotoQueueStatus>(() => ({
  upload: null,
  isWaitingToRetry: false,
}));
