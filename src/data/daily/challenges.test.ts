import { CHALLENGES } from './challenges';

describe('CHALLENGES', () => {
  it('holds at least 90 challenges', () => {
    expect(CHALLENGES.length).toBeGreaterThanOrEqual(90);
  });

  it.each(['id', 'title', 'description'] as const)('repeats no %s', (field) => {
    expect(new Set(CHALLENGES.map((challenge) => challenge[field])).size).toBe(CHALLENGES.length);
  });

  it('keeps the order that the archive derives past challenges from', () => {
    expect(CHALLENGES.map(({ id }) => id)).toMatchSnapshot();
  });

  it('has only challenges of 2 to 15 minutes', () => {
    expect(CHALLENGES.filter(({ estMinutes }) => estMinutes < 2 || estMinutes > 15)).toEqual([]);
  });
});
