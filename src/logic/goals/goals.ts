import { z } from 'zod/v3';

import { suggestedGoals } from '@/data/suggestedGoals';
import { getEpochDay, type LocalDate } from '@/logic/dates';
import type { RecordOf } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

/** A stored Goal, or an instance of a GoalSchedule that the member has not acted on yet. */
export type Goal = Omit<RecordOf<'goal'>, 'updatedAt'>;

export const GOAL_TITLE_MAX_LENGTH = 80;
const SUGGESTION_COUNT = 3;

export const goalFormSchema = z.object({
  title: createTextSchema({
    minLength: 1,
    maxLength: GOAL_TITLE_MAX_LENGTH,
    tooShortMessage: 'Please write a few words. Small is good.',
  }),
  roomId: z.string().nullable(),
  /** Empty for a goal that does not repeat. */
  weekdays: z.array(z.number()),
});

export type GoalFormValues = z.infer<typeof goalFormSchema>;

/** Shortens `text` to a valid title, with an ellipsis if it exceeds GOAL_TITLE_MAX_LENGTH. */
export function truncateGoalTitle(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= GOAL_TITLE_MAX_LENGTH) return text;
  return `${codePoints
    .slice(0, GOAL_TITLE_MAX_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/** Returns titles that rotate daily and are not among `goals`. */
export function selectSuggestedTitles(date: LocalDate, goals: readonly Goal[]): string[] {
  const startIndex = (getEpochDay(date) * SUGGESTION_COUNT) % suggestedGoals.length;
  return [...suggestedGoals.slice(startIndex), ...suggestedGoals.slice(0, startIndex)]
    .filter((title) => !goals.some((goal) => goal.title === title))
    .slice(0, SUGGESTION_COUNT);
}
