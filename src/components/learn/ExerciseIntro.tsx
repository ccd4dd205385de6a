import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import type { Exercise } from '@/data/modules';
import { useIsCompleted } from '@/hooks/useCompletion';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatDayLabel } from '@/logic/dates';
import { findLatestEntry } from '@/logic/journal/entries';
import { getExerciseTypeLabel, listQuestions } from '@/logic/learn/exercises';
import { formatXpReward } from '@/logic/xp';
import { pastelColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { LessonIllustration } from './illustrations/LessonIllustration';
import { QuestionHelp } from './QuestionHelp';

interface ExerciseIntroProps {
  exercise: Exercise;
  onStart: () => void;
}

export function ExerciseIntro({ exercise, onStart }: ExerciseIntroProps): ReactElement {
  const today = useToday();
  const isCompleted = useIsCompleted('exercise', exercise.id);
  const latestEntry = findLatestEntry(useRecords('journalEntry'), exercise.id);
  const questions = listQuestions(exercise);

  return (
    <Screen
      title={getExerciseTypeLabel(exercise)}
      footer={<Button label={isCompleted ? 'Do it again' : 'Start'} onPress={onStart} />}
    >
      <LessonIllustration moduleId={exercise.moduleId} />
      <AppText variant="title" role="heading">
        {exercise.title}
      </AppText>
      <View style={styles.facts}>
        <Pill label={`${exercise.estMinutes} min`} icon="time-outline" tone="neutral" />
        <Pill label={`${questions.length} questions`} tone="neutral" />
        {isCompleted ? (
          <Pill label="Done" icon="checkmark" fillColor={pastelColors.mint} />
        ) : (
          <Pill label={formatXpReward('exercise')} />
        )}
      </View>
      <AppText>{exercise.narrationText}</AppText>
      <QuestionHelp
        narrationText={exercise.narrationText}
        exampleAuthor={exercise.exampleAuthor}
        questions={questions}
      />
      {latestEntry && (
        <ListGroup>
          <ListRow
            title="What you wrote last time"
            caption={formatDayLabel(latestEntry.entryDate, today)}
            icon="book"
            pastel="lilac"
            onPress={() => router.navigate(`/journal/${latestEntry.id}`)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
