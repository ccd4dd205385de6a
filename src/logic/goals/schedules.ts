import { getWeekday, type LocalDate } from '@/logic/dates';
import type { RecordOf } from '@/logic/records';

import type { Goal } from './goals';

export type GoalSchedule = RecordOf<'goalSchedule'>;

/** In display order. `weekday` is the value that `getWeekday` returns. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
];

export function isScheduledOn(schedule: GoalSchedule, date: LocalDate): boolean {
  return schedule.startDate <= date && schedule.weekdays.includes(getWeekday(date));
}

/** The id is a natural key, so two devices that complete the instance award its XP once. */
export function createScheduledGoal(schedule: GoalSchedule, date: LocalDate): Goal {
  return {
    id: `${schedule.id}:${date}`,
    title: schedule.title,
    date,
    roomId: schedule.roomId,
    scheduleId: schedule.id,
    planStepId: null,
    createdAt: schedule.createdAt,
  };
}

/** Returns the text that follows "repeats", for example "daily" or "Mon, Thu". */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'daily';
  return WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ name }) => name.slice(0, 3))
    .join(', ');
}
