import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { navigateBack } from '@/components/common/navigateBack';
import { Pill } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { RelatedGoalCard } from '@/components/goals/RelatedGoalCard';
import { CompletionHeader } from '@/components/pet/CompletionHeader';
import { RatingChangeCard } from '@/components/ratings/RatingChangeCard';
import type { CbtModule, Exercise } from '@/data/modules';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { calculateModuleProgress, findNextModule } from '@/logic/learn/moduleProgress';
import { getDistressChange, getFeelingChange } from '@/logic/ratings';
import { formatXpReward, XP_AMOUNTS } from '@/logic/xp';
import type { ExerciseResult } from '@/services/learn/exercises';

import { BeliefHistory } from './BeliefHistory';

function ModuleCompletedCard({ cbtModule }: { cbtModule: CbtModule }): ReactElement {
  const nextModule = findNextModule(cbtModule);
  const title = `You’ve finished module ${cbtModule.order}`;
  useAnnouncement(
    `${title}. You earned ${XP_AMOUNTS.exercise} XP and a bonus of ${XP_AMOUNTS.module}.`,
  );
  return (
    <Card variant="accent">
      <Pill label={`${formatXpReward('module')} bonus`} icon="sunny" style={styles.bonus} />
      <AppText variant="heading">{title}</AppText>
      <AppText>
        {nextModule
          ? `The next one is open whenever you’re ready: ${nextModule.title}.`
          : 'That’s the whole programme, one small step at a time.'}
      </AppText>
    </Card>
  );
}

interface ExerciseSummaryProps {
  cbtModule: CbtModule;
  exercise: Exercise;
  result: ExerciseResult;
}

export function ExerciseSummary({
  cbtModule,
  exercise,
  result,
}: ExerciseSummaryProps): ReactElement {
  const { nextExercise } = calculateModuleProgress(cbtModule, useCompletedIds());
  const feelingChange = getFeelingChange(result.entry.answers);
  const distressChange = getDistressChange(result.entry.answers);

  return (
    <Screen
      footer={
        <>
          <Button label="Done for now" onPress={navigateBack} />
          {nextExercise && (
            <Button
              label="Next exercise"
              variant="text"
              onPress={() => router.replace(`/learn/exercises/${nextExercise.id}`)}
            />
          )}
        </>
      }
    >
      <CompletionHeader title="Saved to your journal" message={exercise.closingText}>
        {result.isFirstCompletion && <Pill label={formatXpReward('exercise')} />}
      </CompletionHeader>
      {result.completedModule && <ModuleCompletedCard cbtModule={result.completedModule} />}
      {feelingChange && <RatingChangeCard subject="feeling" change={feelingChange} />}
      {distressChange && <RatingChangeCard subject="unease" change={distressChange} />}
      {exercise.beliefId !== null && (
        <BeliefHistory beliefId={exercise.beliefId} title="Your ratings so far" />
      )}
      <RelatedGoalCard title={exercise.relatedGoal} />
    </Screen>
  );
}

const styles = StyleSheet.create({ bonus: { alignSelf: 'flex-start' } });
