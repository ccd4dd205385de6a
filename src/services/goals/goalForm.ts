import { addLocalDays, type LocalDate } from '@/logic/dates';
import type { Goal, GoalFormValues } from '@/logic/goals/goals';
import type { GoalSchedule } from '@/logic/goals/schedules';
import { createId } from '@/services/ids';
import { getToday } from '@/services/profile';
import { listDraftKeys, removeDraft } from '@/storage/drafts';
import type { RecordStore } from '@/storage/recordStore';

import { addGoal } from './goals';

const DRAFT_KEY_PREFIX = 'goal:';

/** What the goal form edits: a goal, a schedule, a goal with its schedule, or nothing yet. */
export interface GoalFormTarget {
  goal?: Goal;
  schedule?: GoalSchedule;
}

export function getGoalDraftKey({ goal, schedule }: GoalFormTarget): string {
  return DRAFT_KEY_PREFIX + (goal?.id ?? schedule?.id ?? 'new');
}

/** Removes the abandoned edits of goals that no form can open, so that sign-out omits them. */
export function removeUnreachableGoalDrafts(store: RecordStore, todayGoals: readonly Goal[]): void {
  const reachableKeys = [
    getGoalDraftKey({}),
    ...todayGoals.map((goal) => getGoalDraftKey({ goal })),
    ...store.listRecords('goalSchedule').map((schedule) => getGoalDraftKey({ schedule })),
  ];
  for (const draftKey of listDraftKeys(store)) {
    if (draftKey.startsWith(DRAFT_KEY_PREFIX) && !reachableKeys.includes(draftKey)) {
      removeDraft(store, draftKey);
    }
  }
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
  const baseSchedule = schedule ?? {
    id: createId(),
    startDate,
    createdAt: new Date().toISOString(),
  };
  return store.saveRecord('goalSchedule', { ...baseSchedule, ...values }).id;
}
