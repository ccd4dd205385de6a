import { useTodayGoals } from '@/hooks/goals/useTodayGoals';
import { useCompletionFeedback } from '@/hooks/useCompletion';
import { useRecord, useRecordStore, useStoreSelector } from '@/hooks/useRecords';
import { setGoalCompleted } from '@/services/goals/goals';
import { setPlanStepDone } from '@/services/rooms/planSteps';
import { isCompleted } from '@/services/xpAwards';

import { useFocusSession, useFocusState } from './useFocusSession';

interface FocusTask {
  id: string;
  sourceType: 'goal' | 'plan_step';
  title: string;
  isComplete: boolean;
  setIsComplete: (isComplete: boolean) => void;
}

/** Returns the chosen plan step or goal, or else today's first unfinished goal. */
export function useFocusTask(): FocusTask | undefined {
  const store = useRecordStore();
  const session = useFocusSession();
  const playCompletionFeedback = useCompletionFeedback();
  const taskId = useFocusState((state) => state.taskId);
  const planStep = useRecord('planStep', taskId);
  const goals = useTodayGoals();
  const firstUnfinishedGoal = useStoreSelector(() =>
    goals.find((goal) => !isCompleted(store, 'goal', goal.id)),
  );

  const record = planStep ?? goals.find((goal) => goal.id === taskId) ?? firstUnfinishedGoal;
  const sourceType = planStep ? 'plan_step' : 'goal';
  const isComplete = useStoreSelector(
    () => record !== undefined && isCompleted(store, sourceType, record.id),
  );
  if (!record) return undefined;

  const isGoal = 'title' in record;
  return {
    id: record.id,
    sourceType,
    title: isGoal ? record.title : record.text,
    isComplete,
    setIsComplete: (shouldComplete) => {
      // Keeps the task on screen, so that a mistaken tick can be undone.
      session.setTaskId(record.id);
      if (isGoal) setGoalCompleted(store, record, shouldComplete);
      else setPlanStepDone(store, record.id, shouldComplete);
      if (shouldComplete) playCompletionFeedback(sourceType);
    },
  };
}
