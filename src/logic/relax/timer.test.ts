import { createFocusTimer, getRemainingSeconds, restoreTimer } from './timer';

it.each([
  [2, 5],
  [12, 12],
  [120, 90],
])('creates a timer for %i minutes with a duration of %i', (minutes, expectedMinutes) => {
  expect(createFocusTimer(minutes).durationMinutes).toBe(expectedMinutes);
});

it('reports 1 remaining second until the timer has finished', () => {
  expect(getRemainingSeconds({ durationMinutes: 5, remainingMs: 1 })).toBe(1);
});

describe('restoreTimer', () => {
  const runningTimer = { durationMinutes: 5, remainingMs: 60_000, runningSinceMs: 1_000_000 };

  it('subtracts the time since runningSinceMs', () => {
    expect(restoreTimer(runningTimer, 1_020_000).remainingMs).toBe(40_000);
  });

  it('keeps remainingMs of a paused timer', () => {
    expect(restoreTimer({ ...runningTimer, runningSinceMs: null }, 9_000_000).remainingMs).toBe(
      60_000,
    );
  });

  it('keeps remainingMs when the clock was set back', () => {
    expect(restoreTimer(runningTimer, 0).remainingMs).toBe(60_000);
  });

  it('returns null when remainingMs has elapsed', () => {
    expect(restoreTimer(runningTimer, 1_060_000)).toBeNull();
  });
});
