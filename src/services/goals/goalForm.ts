import { addLocalDays, type LocalDate } from '@/logic/dates';
import type { Goal, GoalFormValues } from '@/logic/goals/goals';
import type { GoalSchedule } from '@/logic/goals/schedules';
import { createId } from '@/services/ids';
import { getToday } from '@/services/profile';
import type { RecordStore } from '@/storage/recordStore';

import { addGoal } from './goals';

/** What the goal form edits: a goal, a schedule, a goal with its schedule, or nothing yet. */
export interface GoalFormTarget {
  goal?: Goal;
  schedule?: GoalSchedule;
}

export function getGoalFormValues({ goal, schedule }: GoalFormTarget): GoalFormValues {
  const { title = '', roomId = null } = goal ?? schedule ?? {};
  return { title, roomId, weekdays: schedule?.weekdays ?? [] };
}

export function saveGoalForm(
  store: RecordStore,
  { goal, schedule }: GoalFormTarget,
  values: GoalFormValues,
): void {
  const { title, roomId } = values;
  // An existing goal is the instance for its own date, so a new schedule starts a day later.
  const startDate = goal ? addLocalDays(goal.date, 1) : getToday(store);
  const scheduleId = saveSchedule(store, schedule, values, startDate);
  if (goal) store.saveRecord('goal', { ...goal, title, roomId, scheduleId });
  else if (scheduleId === null) addGoal(store, { title, roomId });
}

/** Creates, updates or deletes the schedule to match `values`. Returns its id, or null. */
function saveSchedule(
  store: RecordStore,
  schedule: GoalSchedule | undefined,
  values: GoalFormValues,
  startDate: LocalDate,
): string | null {
  if (values.weekdays.length === 0) {
    if (schedule) store.deleteRecord('goalSchedule', schedule.id);
    return null;
  }
  const base = schedule ?? { id: createId(), startDate, createdAt: new Date().toISOString() };
  return store.saveRecord('goalSchedule', { ...base, ...values }).id;
}
