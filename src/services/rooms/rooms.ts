import type { Room } from '@/logic/rooms/rooms';
import { createId } from '@/services/ids';
import type { RecordStore } from '@/storage/recordStore';

import { getTimeline, listPlanSteps, listRoomPlans } from './roomQueries';

export function addRoom(store: RecordStore, name: string): Room {
  const createdAt = new Date().toISOString();
  return store.saveRecord('room', { id: createId(), name, planPreferences: {}, createdAt });
}

/** Deletes a room with its photos and plans. XP and linked goals stay. */
export function deleteRoom(store: RecordStore, roomId: string): void {
  const plans = listRoomPlans(store, roomId);
  const steps = plans.flatMap((plan) => listPlanSteps(store, plan.id));
  for (const step of steps) store.deleteRecord('planStep', step.id);
  for (const plan of plans) store.deleteRecord('plan', plan.id);
  for (const photo of getTimeline(store, roomId)) store.deleteRecord('roomPhoto', photo.id);
  store.deleteRecord('room', roomId);
}

/** Deletes photos of deleted rooms. The phone that deleted a room may not have pulled them all. */
export function deleteOrphanedPhotos(store: RecordStore): void {
  for (const { id, roomId } of store.listRecords('roomPhoto')) {
    if (store.isRecordDeleted('room', roomId)) store.deleteRecord('roomPhoto', id);
  }
}
