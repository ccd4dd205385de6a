import { RATING_KEYS } from '@/data/modules';
import type { RecordOf } from '@/logic/records';

import {
  calculateDecisionTotals,
  describeDistress,
  describePauses,
  listDistressRatings,
} from './practice';

const SESSION = {
  keepCount: 1,
  giveAwayCount: 2,
  recycleCount: 3,
  discardCount: 4,
  undecidedCount: 50,
  distressBefore: 70,
  distressAfter: 40,
  createdAt: '2027-01-08T10:00:00.000Z',
} as RecordOf<'sortingSession'>;

function createEntry(answers: Record<string, string>) {
  return { answers, createdAt: '2027-01-07T10:00:00.000Z' } as RecordOf<'journalEntry'>;
}

describe('calculateDecisionTotals', () => {
  it('sums all sessions, excluding undecidedCount', () => {
    expect(calculateDecisionTotals([SESSION, SESSION]).decisionCount).toBe(20);
  });
});

describe('listDistressRatings', () => {
  it('merges sessions and hands-on exercises, oldest first', () => {
    const entry = createEntry({
      [RATING_KEYS.distressBefore]: '30',
      [RATING_KEYS.distressAfter]: '0',
    });

    expect(listDistressRatings([SESSION], [entry])).toMatchObject([
      { before: 30, after: 0 },
      { before: 70, after: 40 },
    ]);
  });

  it('skips an entry without distress ratings', () => {
    expect(listDistressRatings([], [createEntry({})])).toEqual([]);
  });
});

describe('describeDistress', () => {
  it.each([
    [20, 'average unease fell from 50 to 35'],
    [90, 'average unease rose from 50 to 70'],
    [50, 'average unease stayed at 50'],
  ])('describes a second practice that ends at %i with "%s"', (after, expectedText) => {
    const ratings = [
      { before: 50, after: 50 },
      { before: 50, after },
    ];

    expect(describeDistress(ratings)).toContain(expectedText);
  });
});

describe('describePauses', () => {
  it('states no count of items when none was left', () => {
    expect(describePauses(1, 0)).toBe(
      'You paused once before choosing. The pause is the skill, whatever you decide.',
    );
  });
});
