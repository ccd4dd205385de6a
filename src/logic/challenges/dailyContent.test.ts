import { CHALLENGES } from '@/data/daily/challenges';
import { QUOTES } from '@/data/daily/quotes';
import { addLocalDays } from '@/logic/dates';

import { getDailyContent } from './dailyContent';

function listContent(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayOffset) =>
    getDailyContent(addLocalDays(startDate, dayOffset)),
  );
}

describe('getDailyContent', () => {
  it('indexes by days since the epoch, modulo 365', () => {
    // 2027-01-08 is day 20,826.
    expect(getDailyContent('2027-01-08')).toEqual({ quote: QUOTES[21], challenge: CHALLENGES[21] });
  });

  it('repeats no quote in 365 days that include a leap day', () => {
    expect(new Set(listContent('2028-01-01', 365).map(({ quote }) => quote)).size).toBe(365);
  });

  it('uses every challenge within 365 days', () => {
    const challenges = listContent('2027-01-01', 365).map(({ challenge }) => challenge);

    expect(new Set(challenges).size).toBe(CHALLENGES.length);
  });

  it('never gives the same topic on consecutive days', () => {
    const topicIds = listContent('2027-01-01', 366).map(({ challenge }) => challenge.topicId);

    expect(topicIds.filter((topicId, dayIndex) => topicId === topicIds[dayIndex - 1])).toEqual([]);
  });

  it('throws for a malformed date', () => {
    expect(() => getDailyContent('tomorrow')).toThrow('date must be YYYY-MM-DD');
  });
});
