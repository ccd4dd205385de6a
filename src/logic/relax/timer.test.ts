import { createFocusTimer, formatCountdown, getRemainingSeconds } from './timer';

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

it.each([
  [5400, '90:00'],
  [1104, '18:24'],
  [5, '0:05'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
