import { truncateGoalTitle, type Goal } from '@/logic/goals/goals';
import { createId } from '@/services/ids';
import { getToday } from '@/services/profile';
import { setPlanStepCompleted } from '@/services/rooms/planSteps';
import { grantXp, revokeXp } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';

type NewGoal = Pick<Goal, 'title'> & Partial<Pick<Goal, 'roomId' | 'planStepId'>>;

/** Adds a one-off goal for today. A `title` over the limit is truncated. */
export function addGoal(
  store: RecordStore,
  { title, roomId = null, planStepId = null }: NewGoal,
): Goal {
  return store.saveRecord('goal', {
    id: createId(),
    title: truncateGoalTitle(title),
    date: getToday(store),
    roomId,
    scheduleId: null,
    planStepId,
    createdAt: new Date().toISOString(),
  });
}

/** Also sets the completion of the PlanStep that `goal` was made from. */
export function setGoalCompleted(store: RecordStore, goal: Goal, isCompleted: boolean): void {
  if (!store.getRecord('goal', goal.id)) store.saveRecord('goal', goal);
  if (isCompleted) grantXp(store, 'goal', goal.id);
  else revokeXp(store, 'goal', goal.id);
  if (goal.planStepId) setPlanStepCompleted(store, goal.planStepId, isCompleted);
}

export function moveGoalToToday(store: RecordStore, goalId: string): void {
  store.updateRecord('goal', goalId, { date: getToday(store) });
}
