import { type Challenge, CHALLENGES } from '@/data/daily/challenges';
import { QUOTES } from '@/data/daily/quotes';
import { getEpochDay, type LocalDate } from '@/logic/dates';

const ROTATION_DAY_COUNT = 365;

export interface DailyContent {
  quote: string;
  challenge: Challenge;
}

export function getDailyContent(date: LocalDate): DailyContent {
  const dayIndex = getEpochDay(date) % ROTATION_DAY_COUNT;
  const quote = QUOTES[dayIndex];
  const challenge = CHALLENGES[dayIndex % CHALLENGES.length];
  if (quote === undefined || challenge === undefined) {
    throw new RangeError(`date must be YYYY-MM-DD on or after 1970-01-01, got "${date}"`);
  }
  return { quote, challenge };
}
