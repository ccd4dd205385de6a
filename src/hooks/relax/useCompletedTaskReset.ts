import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useRecordStore } from '@/hooks/useRecords';
import { isSourceCompleted } from '@/services/xpAwards';

import { useFocusSession } from './useFocusSession';

/** Deselects a completed task when the screen loses focus, so the next visit shows an unfinished goal. */
export function useCompletedTaskReset(): void {
  const store = useRecordStore();
  const session = useFocusSession();
  useFocusEffect(
    useCallback(() => {
      return function deselectCompletedTask(): void {
        const { taskId } = session.store.getState();
        if (
          taskId &&
          (isSourceCompleted(store, 'goal', taskId) ||
            isSourceCompleted(store, 'plan_step', taskId))
        ) {
          session.setTaskId(null);
        }
      };
    }, [store, session]),
  );
}
