import { RATING_KEYS, type RatingQuestion } from '@/data/modules';

export type Answers = Record<string, string>;

export interface RatingChange {
  before: number;
  after: number;
}

export const MAX_RATING = 100;

/** Returns null unless `answer` is an integer from 0 to 100. */
export function parseRating(answer: string | undefined): number | null {
  if (answer === undefined || !/^\d+$/.test(answer)) return null;
  const rating = Number(answer);
  return rating <= MAX_RATING ? rating : null;
}

export function getBaselineRating(question: RatingQuestion, answers: Answers): number | null {
  return question.baselineKey ? parseRating(answers[question.baselineKey]) : null;
}

function getRatingChange(
  answers: Answers,
  beforeKey: string,
  afterKey: string,
): RatingChange | null {
  const before = parseRating(answers[beforeKey]);
  const after = parseRating(answers[afterKey]);
  return before === null || after === null ? null : { before, after };
}

/** Returns null unless `answers` belong to a hands-on exercise. */
export function getDistressChange(answers: Answers): RatingChange | null {
  return getRatingChange(answers, RATING_KEYS.distressBefore, RATING_KEYS.distressAfter);
}

/** Returns null unless `answers` belong to a thought record. */
export function getFeelingChange(answers: Answers): RatingChange | null {
  return getRatingChange(answers, RATING_KEYS.feelingBefore, RATING_KEYS.feelingAfter);
}
