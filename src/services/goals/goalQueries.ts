import { groupBy, sortBy } from '@/logic/collections';
import { addLocalDays, type LocalDate } from '@/logic/dates';
import type { Goal } from '@/logic/goals/goals';
import { createScheduledGoal, isScheduledOn } from '@/logic/goals/schedules';
import { isSourceCompleted } from '@/services/xpAwards';
import type { RecordStore } from '@/storage/recordStore';

const RECENT_DAY_COUNT = 7;

/** Returns the stored goals and the scheduled instances of `date`, oldest first. */
export function listGoalsForDate(store: RecordStore, date: LocalDate): Goal[] {
  const storedGoals = store.listRecords('goal').filter((goal) => goal.date === date);
  const scheduledGoals = store
    .listRecords('goalSchedule')
    .filter((schedule) => isScheduledOn(schedule, date))
    .map((schedule) => createScheduledGoal(schedule, date))
    .filter(({ id }) => !store.getRecord('goal', id) && !store.isRecordDeleted('goal', id));
  return sortBy([...storedGoals, ...scheduledGoals], (goal) => goal.createdAt + goal.id);
}

/** Returns the unfinished one-off goals of the week before `today`, newest first. */
export function listRecentUnfinishedGoals(store: RecordStore, today: LocalDate): Goal[] {
  const earliestDate = addLocalDays(today, -RECENT_DAY_COUNT);
  const goals = store
    .listRecords('goal')
    .filter((goal) => goal.date >= earliestDate && goal.date < today)
    .filter((goal) => goal.scheduleId === null && !isSourceCompleted(store, 'goal', goal.id));
  return sortBy(goals, (goal) => goal.date + goal.createdAt, 'descending');
}

export interface GoalDay {
  date: LocalDate;
  goals: Goal[];
}

/** Groups the goals before `today` by date, newest first. */
export function groupPastGoals(goals: readonly Goal[], today: LocalDate): GoalDay[] {
  const goalsByDate = groupBy(goals, (goal) => goal.date);
  const days = Array.from(goalsByDate, ([date, dayGoals]) => ({ date, goals: dayGoals }));
  return sortBy(
    days.filter((day) => day.date < today),
    (day) => day.date,
    'descending',
  );
}
