import type { RecordOf } from '@/logic/records';

import { calculateDailyMoods, describeMoodTrend } from './moods';

describe('calculateDailyMoods', () => {
  it('returns the mean of each entryDate, oldest first', () => {
    const entries = [
      { entryDate: '2027-01-08', mood: 2 },
      { entryDate: '2027-01-05', mood: 4 },
      { entryDate: '2027-01-08', mood: 5 },
    ] as RecordOf<'journalEntry'>[];

    expect(calculateDailyMoods(entries)).toEqual([
      { date: '2027-01-05', meanMood: 4 },
      { date: '2027-01-08', meanMood: 3.5 },
    ]);
  });
});

describe('describeMoodTrend', () => {
  it.each([
    [[2, 3, 4], 'has lifted'],
    [[4, 4, 3, 4], 'has dipped'],
    [[3, 5, 3], 'about the same'],
    [[1, 1, 1], 'were hard ones'],
    [[5, 2, 1, 2], 'were hard ones'],
  ])('describes %j with "%s"', (moods, expectedText) => {
    const dailyMoods = moods.map((meanMood, index) => ({
      date: `2027-01-0${index + 1}`,
      meanMood,
    }));

    expect(describeMoodTrend(dailyMoods)).toContain(expectedText);
  });
});
