import { z } from 'zod/v3';

import type { Exercise, Question } from '@/data/modules';
import { listQuestions } from '@/logic/learn/exercises';
import type { Answers } from '@/logic/ratings';
import { createTextSchema } from '@/logic/text';

const MAX_ENTRY_TEXT_LENGTH = 20_000;
export const MAX_ANSWER_LENGTH = 2_000;
export const UNSELECTED_MOOD = 0;

export interface EntryValues {
  mood: number;
  answers: Answers;
  text: string;
}
export interface ExerciseValues extends EntryValues {
  stepIndex: number;
}

type EntrySchema = z.ZodObject<{
  mood: z.ZodNumber;
  answers: z.ZodType<Answers>;
  text: z.ZodType<string>;
}>;

const moodSchema = z.number().int().min(1, 'Please choose a face first.').max(5);

function createAnswerSchema(question: Question): z.ZodType<string> {
  return createTextSchema({
    minLength: question.kind === 'text' && question.isRequired ? 1 : 0,
    maxLength: MAX_ANSWER_LENGTH,
    tooShortMessage: 'Please put something here. “I’m not sure yet” is fine.',
  });
}

export function createEntrySchema(exercise?: Exercise): EntrySchema {
  const answerSchemas = Object.fromEntries(
    listQuestions(exercise).map((question) => [question.answerKey, createAnswerSchema(question)]),
  );
  return z.object({
    mood: moodSchema,
    // catchall keeps the answers to questions that this version of the app does not have.
    answers: z.object(answerSchemas).catchall(z.string()),
    text: createTextSchema({ maxLength: MAX_ENTRY_TEXT_LENGTH }),
  });
}

export function createExerciseSchema(exercise: Exercise): z.ZodType<ExerciseValues> {
  return createEntrySchema(exercise).extend({ stepIndex: z.number() });
}

/** Returns UNSELECTED_MOOD unless `parameter` is an integer from 1 to 5. */
export function parseMoodParameter(parameter: string | undefined): number {
  return moodSchema.catch(UNSELECTED_MOOD).parse(Number(parameter));
}

export function createEmptyAnswers(questions: readonly { answerKey: string }[]): Answers {
  return Object.fromEntries(questions.map(({ answerKey }) => [answerKey, '']));
}

export function omitEmptyAnswers(answers: Answers): Answers {
  return Object.fromEntries(Object.entries(answers).filter(([, answer]) => answer !== ''));
}
