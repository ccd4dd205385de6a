import { calculateProgress } from './progress';

const TODAY = '2027-01-10';

function createAward(sourceType, activityDate) {
  return { sourceType, activityDate, xpAmount: 10 };
}

describe('isReturning', () => {
  const earlierGoal = createAward('goal', '2027-01-08');

  it('is true after a missed day', () => {
    expect(calculateProgress([earlierGoal], TODAY).isReturning).toBe(true);
  });

  it('stays true after a goal on the day of return', () => {
    const awards = [earlierGoal, createAward('goal', TODAY)];

    expect(calculateProgress(awards, TODAY).isReturning).toBe(true);
  });

  it('is false after a day with only an exercise', () => {
    const awards = [earlierGoal, createAward('exercise', '2027-01-09')];

    expect(calculateProgress(awards, TODAY).isReturning).toBe(false);
  });

  it('is false on the first active day', () => {
    const awards = [createAward('exercise', '2027-01-01'), createAward('goal', TODAY)];

    expect(calculateProgress(awards, TODAY).isReturning).toBe(false);
  });
});
