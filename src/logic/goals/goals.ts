import { z } from 'zod/v3';

import { SUGGESTED_GOALS } from '@/data/suggestedGoals';
import { getEpochDay, type LocalDate } from '@/logic/dates';
import type { RecordOf } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

/** A stored Goal, or an instance of a GoalSchedule that the member has not acted on yet. */
export type Goal = Omit<RecordOf<'goal'>, 'updatedAt'>;

export const MAX_GOAL_TITLE_LENGTH = 80;
const SUGGESTION_COUNT = 3;

export const goalFormSchema = z.object({
  title: createTextSchema({
    minLength: 1,
    maxLength: MAX_GOAL_TITLE_LENGTH,
    tooShortMessage: 'Please write a few words. Small is good.',
  }),
  roomId: z.string().nullable(),
  /** Empty for a goal that does not repeat. */
  weekdays: z.array(z.number()),
});

export type GoalFormValues = z.infer<typeof goalFormSchema>;

/** Truncates `text` to a valid title, with an ellipsis if it exceeds MAX_GOAL_TITLE_LENGTH. */
export function truncateGoalTitle(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_GOAL_TITLE_LENGTH) return text;
  return `${codePoints
    .slice(0, MAX_GOAL_TITLE_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/** Returns titles that rotate daily and are not among `goals`. */
export function selectSuggestedTitles(date: LocalDate, goals: readonly Goal[]): string[] {
  const startIndex = (getEpochDay(date) * SUGGESTION_COUNT) % SUGGESTED_GOALS.length;
  return [...SUGGESTED_GOALS.slice(startIndex), ...SUGGESTED_GOALS.slice(0, startIndex)]
    .filter((title) => !goals.some((goal) => goal.title === title))
    .slice(0, SUGGESTION_COUNT);
}
