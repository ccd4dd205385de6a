import { TOPICS } from '@/data/daily/topics';

import { TIPS } from './tips';

describe('TIPS', () => {
  it('holds at least 60 tips', () => {
    expect(TIPS.length).toBeGreaterThanOrEqual(60);
  });

  it.each(['id', 'title', 'text'] as const)('repeats no %s', (field) => {
    expect(new Set(TIPS.map((tip) => tip[field])).size).toBe(TIPS.length);
  });

  it('covers every topic', () => {
    expect(new Set(TIPS.map(({ topicId }) => topicId))).toEqual(
      new Set(TOPICS.map(({ id }) => id)),
    );
  });

  it('has only ids that are valid record ids', () => {
    expect(TIPS.filter(({ id }) => !/^[A-Za-z0-9:_-]{1,120}$/.test(id))).toEqual([]);
  });
});
