import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useToast } from '@/components/common/ToastProvider';
import { useRecordStore } from '@/hooks/useRecords';

import { useFocusSession } from './useFocusSession';

/** Starts the timer for the `planStepId` route parameter, or resumes it if that step already has one. */
export function usePlanStepTimer(): void {
  const { planStepId } = useLocalSearchParams<{ planStepId?: string }>();
  const store = useRecordStore();
  const session = useFocusSession();
  const { showToast } = useToast();

  useEffect(() => {
    if (!planStepId) return;
    const step = store.getRecord('planStep', planStepId);
    const { taskId, timer } = session.store.getState();
    if (!step) {
      showToast('That step is no longer in your plan.');
    } else if (timer && taskId === step.id) {
      session.startPlayback();
    } else {
      session.setTaskId(step.id);
      session.startTimer(step.estMinutes);
    }
  }, [planStepId, store, session, showToast]);
}
