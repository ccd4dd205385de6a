import { useCompletionFeedback } from '@/hooks/useCompletion';
import { useRecordStore } from '@/hooks/useRecords';
import type { PlanStep } from '@/logic/rooms/plans';
import { setGoalCompleted } from '@/services/goals/goals';
import { setPlanStepCompleted } from '@/services/rooms/planSteps';
import { findTodayStepGoal } from '@/services/rooms/roomQueries';

/** Returns a function that sets the completion of a step and of today's goal made from it. */
export function useStepCompletion(): (step: PlanStep, isCompleted: boolean) => void {
  const store = useRecordStore();
  const playCompletionFeedback = useCompletionFeedback();
  return (step, isCompleted) => {
    setPlanStepCompleted(store, step.id, isCompleted);
    const goal = findTodayStepGoal(store, step.id);
    if (goal) setGoalCompleted(store, goal, isCompleted);
    if (isCompleted) playCompletionFeedback('plan_step');
  };
}
