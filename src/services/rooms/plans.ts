import type { Schemas } from '@/logic/records';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { isPlanUnmodified } from '@/logic/rooms/plans';
import type { RecordStore } from '@/storage/recordStore';

import { getPlanProgress, getTimeline, listRoomPlans } from './roomQueries';

/** Ends the room's active plans. Their XP stays. */
export function abandonActivePlans(store: RecordStore, roomId: string): void {
  for (const plan of listRoomPlans(store, roomId)) {
    if (plan.status === 'active') store.updateRecord('plan', plan.id, { status: 'abandoned' });
  }
}

/** Moves `photo.suggestedSteps` into a new Plan, which replaces the room's active plan. */
export function adoptSuggestedSteps(store: RecordStore, photo: RoomPhoto): void {
  const { id: sourcePhotoId, roomId } = photo;
  const earlierPlans = listRoomPlans(store, roomId).filter(
    (plan) => plan.sourcePhotoId === sourcePhotoId,
  );
  // Natural keys make two phones that receive the same analysis create the same records.
  const planId = `${sourcePhotoId}:${earlierPlans.length + 1}`;

  abandonActivePlans(store, roomId);
  for (const step of photo.suggestedSteps) {
    const id = `${planId}:${step.order}`;
    store.saveRecord('planStep', { ...step, id, planId, isSkipped: false, isEdited: false });
  }
  const createdAt = new Date().toISOString();
  store.saveRecord('plan', { id: planId, roomId, sourcePhotoId, status: 'active', createdAt });
  store.updateRecord('roomPhoto', sourcePhotoId, { suggestedSteps: [] });
}

/** Returns true if the room's current plan came from `photo` and the member has not used it. */
export function hasUnmodifiedPlan(store: RecordStore, photo: RoomPhoto): boolean {
  const progress = getPlanProgress(store, photo.roomId);
  return progress?.plan.sourcePhotoId === photo.id && isPlanUnmodified(progress);
}

function canAdoptWithoutConfirmation(store: RecordStore, photo: RoomPhoto): boolean {
  const progress = getPlanProgress(store, photo.roomId);
  if (progress?.plan.sourcePhotoId === photo.id) return isPlanUnmodified(progress);
  const isLatestPhoto = getTimeline(store, photo.roomId).at(-1)?.id === photo.id;
  return isLatestPhoto && (!progress || progress.isFinished);
}

/** Stores the server's suggestion for `photo`. An after photo gets steps only on request. */
export function saveSuggestedPlan(
  store: RecordStore,
  photo: RoomPhoto,
  { severity, summary, startRegion, steps }: Schemas['SuggestedPlan'],
): void {
  const shouldKeepSteps = photo.kind !== 'after' || photo.isPlanRequested;
  const savedPhoto = store.saveRecord('roomPhoto', {
    ...photo,
    severity,
    summary,
    startRegion,
    suggestedSteps: shouldKeepSteps ? steps : [],
    isPlanRequested: false,
  });
  if (shouldKeepSteps && canAdoptWithoutConfirmation(store, savedPhoto)) {
    adoptSuggestedSteps(store, savedPhoto);
  }
}
