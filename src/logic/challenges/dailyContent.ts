import { millisecondsInDay } from 'date-fns/constants';

import { type Challenge, CHALLENGES } from '@/data/daily/challenges';
import { QUOTES } from '@/data/daily/quotes';

const ROTATION_DAY_COUNT = 365;

export interface DailyContent {
  quote: string;
  challenge: Challenge;
}

/** Returns the content for `date`, the member's local date as YYYY-MM-DD. */
export function getDailyContent(date: string): DailyContent {
  // A date-only string parses as UTC midnight, so the device's time zone has no effect.
  const dayIndex = (Date.parse(date) / millisecondsInDay) % ROTATION_DAY_COUNT;
  const quote = QUOTES[dayIndex];
  const challenge = CHALLENGES[dayIndex % CHALLENGES.length];
  if (quote === undefined || challenge === undefined) {
    throw new RangeError(`date must be YYYY-MM-DD on or after 1970-01-01, got "${date}"`);
  }
  return { quote, challenge };
}
