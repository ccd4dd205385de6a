import { router } from 'expo-router';

import type { ButtonAction } from '@/components/common/Button';
import type { Exercise } from '@/data/modules';
import { useStoreSelector } from '@/hooks/useRecords';
import type { ModuleProgress } from '@/logic/learn/moduleProgress';
import { findExerciseToResume } from '@/services/learn/exercises';

interface ContinueAction {
  resumedExercise: Exercise | undefined;
  action: ButtonAction;
}

/** Returns the action that resumes a started module, or opens the lesson of an unstarted one. */
export function useContinueAction(progress: ModuleProgress): ContinueAction {
  const resumedExercise = useStoreSelector((store) => findExerciseToResume(store, progress));
  const action = resumedExercise
    ? {
        label: 'Continue',
        onPress: () => router.navigate(`/learn/exercises/${resumedExercise.id}`),
      }
    : { label: 'Begin', onPress: () => router.navigate(`/learn/lessons/${progress.cbtModule.id}`) };
  return { resumedExercise, action };
}
