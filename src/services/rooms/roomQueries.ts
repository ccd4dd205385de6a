import type { Goal } from '@/logic/goals/goals';
import { groupPhotosByRoomId, type RoomPhoto } from '@/logic/rooms/photos';
import {
  calculatePlanProgress,
  findCurrentPlan,
  groupPlansByRoomId,
  groupStepsByPlanId,
  type Plan,
  type PlanProgress,
  type PlanStep,
} from '@/logic/rooms/plans';
import { getToday } from '@/services/profile';
import { isSourceCompleted } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';

const EMPTY_TIMELINE: readonly RoomPhoto[] = [];

/** Returns the room's photos, oldest first. The array is the same until a RoomPhoto changes. */
export function getTimeline(store: RecordStore, roomId: string): readonly RoomPhoto[] {
  return groupPhotosByRoomId(store.listRecords('roomPhoto')).get(roomId) ?? EMPTY_TIMELINE;
}

export function listRoomPlans(store: RecordStore, roomId: string): readonly Plan[] {
  return groupPlansByRoomId(store.listRecords('plan')).get(roomId) ?? [];
}

export function listPlanSteps(store: RecordStore, planId: string): readonly PlanStep[] {
  return groupStepsByPlanId(store.listRecords('planStep')).get(planId) ?? [];
}

/** Returns the progress of the room's current plan, or undefined if it has none. */
export function getPlanProgress(store: RecordStore, roomId: string): PlanProgress | undefined {
  const plan = findCurrentPlan(listRoomPlans(store, roomId));
  if (!plan) return undefined;
  return calculatePlanProgress(plan, listPlanSteps(store, plan.id), (step) =>
    isSourceCompleted(store, 'plan_step', step.id),
  );
}

export function findTodayStepGoal(store: RecordStore, stepId: string): Goal | undefined {
  const today = getToday(store);
  return store
    .listRecords('goal')
    .find((goal) => goal.planStepId === stepId && goal.date === today);
}
