import { formatCountdown } from './countdown';

it.each([
  [5400, '90:00'],
  [1104, '18:24'],
  [5, '0:05'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
