import { useTodayGoals } from '@/hooks/goals/useTodayGoals';
import { useStepCompletion } from '@/hooks/rooms/useStepCompletion';
import { useCompletionFeedback } from '@/hooks/useCompletion';
import { useRecord, useRecordStore, useStoreSelector } from '@/hooks/useRecords';
import { setGoalCompleted } from '@/services/goals/goals';
import { isSourceCompleted } from '@/services/xpAwards';

import { useFocusSession, useFocusState } from './useFocusSession';

interface FocusTask {
  id: string;
  sourceType: 'goal' | 'plan_step';
  title: string;
  isCompleted: boolean;
  setIsCompleted: (isCompleted: boolean) => void;
}

/** Returns the chosen plan step or goal, or else today's first unfinished goal. */
export function useFocusTask(): FocusTask | undefined {
  const store = useRecordStore();
  const session = useFocusSession();
  const playCompletionFeedback = useCompletionFeedback();
  const setStepCompleted = useStepCompletion();
  const taskId = useFocusState((state) => state.taskId);
  const planStep = useRecord('planStep', taskId);
  const goals = useTodayGoals();
  const firstUnfinishedGoal = useStoreSelector(() =>
    goals.find((goal) => !isSourceCompleted(store, 'goal', goal.id)),
  );

  const record = planStep ?? goals.find((goal) => goal.id === taskId) ?? firstUnfinishedGoal;
  const sourceType = planStep ? 'plan_step' : 'goal';
  const isCompleted = useStoreSelector(
    () => record !== undefined && isSourceCompleted(store, sourceType, record.id),
  );
  if (!record) return undefined;

  const isGoal = 'title' in record;
  return {
    id: record.id,
    sourceType,
    title: isGoal ? record.title : record.text,
    isCompleted,
    setIsCompleted: (shouldComplete) => {
      // Keeps the task on screen, so that an accidental completion can be undone.
      session.setTaskId(record.id);
      if (isGoal) {
        setGoalCompleted(store, record, shouldComplete);
        if (shouldComplete) playCompletionFeedback('goal');
      } else {
        setStepCompleted(record, shouldComplete);
      }
    },
  };
}
