import { formatRelativeTime } from './relativeTime';

const NOW = new Date('2027-01-10T12:00:00.000Z');

it.each([
  ['2027-01-10T12:05:00.000Z', 'Just now'],
  ['2027-01-10T11:59:30.000Z', 'Just now'],
  ['2027-01-10T11:48:00.000Z', '12 min ago'],
  ['2027-01-09T13:00:00.000Z', '23 h ago'],
  ['2027-01-09T01:00:00.000Z', 'Yesterday'],
  ['2027-01-08T23:00:00.000Z', '2 days ago'],
  ['2026-12-25T10:00:00.000Z', '25 Dec 2026'],
])('formats %s as "%s"', (instant, expectedLabel) => {
  expect(formatRelativeTime(instant, NOW, 'UTC')).toBe(expectedLabel);
});

it('counts days in the given time zone', () => {
  expect(formatRelativeTime('2027-01-08T23:30:00.000Z', NOW, 'Europe/Berlin')).toBe('Yesterday');
});
