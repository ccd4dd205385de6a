import { calculateStreaks } from './streaks';

const activeDates = new Set(['2026-12-31', '2026-12-30', '2027-01-01']);

it('keeps currentStreak when lastActiveDate is yesterday', () => {
  expect(calculateStreaks(activeDates, '2027-01-02').currentStreak).toBe(3);
});

it('sets currentStreak to 0 and keeps longestStreak after a missed day', () => {
  expect(calculateStreaks(activeDates, '2027-01-03')).toEqual({
    currentStreak: 0,
    longestStreak: 3,
    lastActiveDate: '2027-01-01',
  });
});

it('has no lastActiveDate without active dates', () => {
  expect(calculateStreaks(new Set(), '2027-01-03').lastActiveDate).toBeNull();
});
