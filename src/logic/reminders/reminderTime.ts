const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

export const DEFAULT_REMINDER_TIME = '09:00';

export function parseReminderTime(time: string): { hour: number; minute: number } {
  const match = TIME_PATTERN.exec(time);
  if (match === null) {
    throw new RangeError(`time must be "HH:mm" between 00:00 and 23:59, got "${time}"`);
  }
  return { hour: Number(match[1]), minute: Number(match[2]) };
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Adds `offsetMinutes` (less than a day either way) to `time`, wrapping at midnight. */
export function shiftReminderTime(time: string, offsetMinutes: number): string {
  const { hour, minute } = parseReminderTime(time);
  const minuteOfDay =
    (hour * MINUTES_PER_HOUR + minute + offsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const shiftedHour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padNumber(shiftedHour)}:${padNumber(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Formats "20:05" as "8:05 pm". */
export function formatReminderTime(time: string): string {
  const { hour, minute } = parseReminderTime(time);
  return `${hour % 12 || 12}:${padNumber(minute)} ${hour < 12 ? 'am' : 'pm'}`;
}
