import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ValueBar } from '@/components/common/ValueBar';
import { ContentNotFoundScreen } from '@/components/learn/ContentNotFoundScreen';
import { ExerciseRow } from '@/components/learn/ExerciseRow';
import { LessonIllustration } from '@/components/learn/illustrations/LessonIllustration';
import { MODULE_APPEARANCES } from '@/components/learn/moduleAppearance';
import { findModule } from '@/data/modules';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { useContinueAction } from '@/hooks/learn/useContinueAction';
import {
  calculateModuleProgress,
  formatUnlockRule,
  type ModuleProgress,
} from '@/logic/learn/moduleProgress';

function ContinueButton({ progress }: { progress: ModuleProgress }): ReactElement {
  const { action } = useContinueAction(progress);
  return <Button {...action} />;
}

export function ModulePage(): ReactElement {
  const cbtModule = findModule(useLocalSearchParams<{ moduleId: string }>().moduleId);
  const completedIds = useCompletedIds();

  if (!cbtModule) return <ContentNotFoundScreen />;
  const progress = calculateModuleProgress(cbtModule, completedIds);
  const isLocked = progress.status === 'locked';

  return (
    <Screen
      title={`Module ${cbtModule.order}`}
      footer={progress.status === 'unlocked' && <ContinueButton progress={progress} />}
    >
      <LessonIllustration moduleId={cbtModule.id} />
      <AppText variant="title" role="heading">
        {cbtModule.title}
      </AppText>
      <AppText color="onSurfaceVariant">{cbtModule.summary}</AppText>
      {isLocked ? (
        <Notice
          icon="lock-closed"
          title={formatUnlockRule(cbtModule)}
          message="Each module builds on the one before. Here’s what will be waiting."
        />
      ) : (
        <ValueBar value={progress.completionPercent} unit="%" />
      )}
      <ListGroup>
        <ListRow
          title="The lesson"
          caption="Read or listen · 2 min"
          icon="book"
          pastel={isLocked ? undefined : MODULE_APPEARANCES[cbtModule.id].pastel}
          onPress={isLocked ? undefined : () => router.navigate(`/learn/lessons/${cbtModule.id}`)}
        />
        {cbtModule.exercises.map((exercise) => (
          <ExerciseRow
            key={exercise.id}
            exercise={exercise}
            isCompleted={progress.completedExerciseIds.includes(exercise.id)}
            isLocked={isLocked}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
