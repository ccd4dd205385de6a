/** Writes each exercise's title and questions for the server, which prints them in an export. */
import { writeFileSync } from 'node:fs';

import { CBT_MODULES } from '@/data/modules';
import { listQuestions } from '@/logic/learn/exercises';
import { MAX_RATING } from '@/logic/ratings';

const OUTPUT_PATH = 'server/privacy/export/exercise_labels.json';

const labelEntries = CBT_MODULES.flatMap(({ exercises }) => exercises).map((exercise) => {
  const questions = listQuestions(exercise).map(({ answerKey, kind, question }) => [
    answerKey,
    kind === 'rating' ? `${question} (0 to ${MAX_RATING})` : question,
  ]);
  return [exercise.id, { title: exercise.title, questions: Object.fromEntries(questions) }];
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(labelEntries), null, 2)}\n`);
