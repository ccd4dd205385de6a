import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ContentNotFoundScreen } from '@/components/learn/ContentNotFoundScreen';
import { ExerciseForm } from '@/components/learn/ExerciseForm';
import { ExerciseIntro } from '@/components/learn/ExerciseIntro';
import { ExerciseSummary } from '@/components/learn/ExerciseSummary';
import { ModuleGuard } from '@/components/learn/ModuleGuard';
import { findExercise, findModule, type CbtModule, type Exercise } from '@/data/modules';
import { useHasDraft } from '@/hooks/useHasDraft';
import { getExerciseDraftKey, type ExerciseResult } from '@/services/learn/exercises';

interface ExerciseFlowProps {
  cbtModule: CbtModule;
  exercise: Exercise;
}

function ExerciseFlow({ cbtModule, exercise }: ExerciseFlowProps): ReactElement {
  const hasDraft = useHasDraft(getExerciseDraftKey(exercise.id));
  const [isStarted, setIsStarted] = useState(hasDraft);
  const [result, setResult] = useState<ExerciseResult>();

  if (result) return <ExerciseSummary cbtModule={cbtModule} exercise={exercise} result={result} />;
  if (isStarted) {
    return (
      <ExerciseForm
        exercise={exercise}
        onShowIntro={() => setIsStarted(false)}
        onSaved={setResult}
      />
    );
  }
  return <ExerciseIntro exercise={exercise} onStart={() => setIsStarted(true)} />;
}

export function ExercisePage(): ReactElement {
  const exercise = findExercise(useLocalSearchParams<{ exerciseId: string }>().exerciseId);
  const cbtModule = exercise && findModule(exercise.moduleId);

  if (!exercise || !cbtModule) return <ContentNotFoundScreen />;
  return (
    <ModuleGuard cbtModule={cbtModule}>
      <ExerciseFlow key={exercise.id} cbtModule={cbtModule} exercise={exercise} />
    </ModuleGuard>
  );
}
