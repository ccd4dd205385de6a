import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { getMoodLabel, MoodFace } from '@/components/common/MoodFace';
import { QuestionAndAnswer } from '@/components/common/QuestionAndAnswer';
import { MODULE_APPEARANCES } from '@/components/learn/moduleAppearance';
import { findExercise } from '@/data/modules';
import { formatLocalDate } from '@/logic/dates';
import { listEntryAnswers, type JournalEntry } from '@/logic/journal/entries';
import { getExerciseTypeLabel } from '@/logic/learn/exercises';

export function EntryDetails({ entry }: { entry: JournalEntry }): ReactElement {
  const exercise = findExercise(entry.exerciseId);
  const answers = listEntryAnswers(entry);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<MoodFace mood={entry.mood} size={40} />}
          title={getMoodLabel(entry.mood)}
          caption={formatLocalDate(entry.entryDate, 'EEEE d MMMM yyyy')}
        />
        {exercise && (
          <ListRow
            {...MODULE_APPEARANCES[exercise.moduleId]}
            title={exercise.title}
            caption={getExerciseTypeLabel(exercise)}
            onPress={() => router.navigate(`/learn/exercises/${exercise.id}`)}
          />
        )}
      </ListGroup>
      {answers.length > 0 && (
        <Card>
          {answers.map(({ answerKey, ...answer }) => (
            <QuestionAndAnswer key={answerKey} {...answer} />
          ))}
        </Card>
      )}
      {entry.text !== '' && (
        <Card>
          <AppText selectable>{entry.text}</AppText>
        </Card>
      )}
      {entry.text === '' && answers.length === 0 && (
        <Card>
          <AppText color="onSurfaceVariant">
            This was a quick check-in. You can add some words whenever you like.
          </AppText>
        </Card>
      )}
    </>
  );
}
