import { formatReminderTime, parseReminderTime, shiftReminderTime } from './reminderTime';

describe('parseReminderTime', () => {
  it.each(['24:00', '9:00', '09:60', ''])('throws for "%s"', (time) => {
    expect(() => parseReminderTime(time)).toThrow(`got "${time}"`);
  });
});

describe('shiftReminderTime', () => {
  it.each([
    ['09:55', 5, '10:00'],
    ['23:30', 60, '00:30'],
    ['00:00', -5, '23:55'],
  ])('shifts %s by %i minutes to %s', (time, offsetMinutes, expectedTime) => {
    expect(shiftReminderTime(time, offsetMinutes)).toBe(expectedTime);
  });
});

describe('formatReminderTime', () => {
  it.each([
    ['00:00', '12:00 am'],
    ['09:05', '9:05 am'],
    ['12:00', '12:00 pm'],
    ['20:30', '8:30 pm'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(formatReminderTime(time)).toBe(expectedText);
  });
});
