import { selectSuggestedTitles } from '@/logic/goals/goals';
import { getProgress } from '@/services/xpAwards';

import { createOnboardedStore } from '../../../tests/support/stores';
import { saveGoalForm } from './goalForm';
import { listGoalsForDate } from './goalQueries';
import { addGoal, setGoalCompleted } from './goals';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const DAILY_VALUES = { title: 'Wash up', roomId: null, weekdays: [0, 1, 2, 3, 4, 5, 6] };

let store;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00Z`) });
  store = createOnboardedStore();
});
afterEach(() => jest.useRealTimers());

function addDailyGoal() {
  saveGoalForm(store, {}, DAILY_VALUES);
  return {
    goal: listGoalsForDate(store, TODAY)[0],
    schedule: store.listRecords('goalSchedule')[0],
  };
}

it('keeps the XP and the active date of a deleted goal', () => {
  const goal = addGoal(store, { title: 'Wash up' });
  setGoalCompleted(store, goal, true);

  store.deleteRecord('goal', goal.id);

  expect(getProgress(store)).toMatchObject({ totalXp: 10, currentStreak: 1 });
});

it('truncates a title to 80 code points', () => {
  expect(addGoal(store, { title: '🌻'.repeat(100) }).title).toBe(`${'🌻'.repeat(79)}…`);
});

it('stores no instance of a repeating goal until the member acts on it', () => {
  addDailyGoal();

  expect(store.listRecords('goal')).toEqual([]);
});

it('omits a skipped instance on its date only', () => {
  const { goal } = addDailyGoal();

  store.deleteRecord('goal', goal.id);

  expect(listGoalsForDate(store, TODAY)).toHaveLength(0);
  expect(listGoalsForDate(store, TOMORROW)).toHaveLength(1);
});

it('lists a one-off goal once a day after it is changed to repeat', () => {
  const goal = addGoal(store, { title: 'Wash up' });

  saveGoalForm(store, { goal }, DAILY_VALUES);

  expect(listGoalsForDate(store, TODAY)).toHaveLength(1);
  expect(listGoalsForDate(store, TOMORROW)).toHaveLength(1);
});

it("keeps only today's instance when repeating is turned off", () => {
  saveGoalForm(store, addDailyGoal(), { ...DAILY_VALUES, weekdays: [] });

  expect(listGoalsForDate(store, TODAY)).toHaveLength(1);
  expect(listGoalsForDate(store, TOMORROW)).toHaveLength(0);
});

it('applies an edited room to later instances', () => {
  saveGoalForm(store, addDailyGoal(), { ...DAILY_VALUES, roomId: 'kitchen' });

  expect(listGoalsForDate(store, TOMORROW)[0].roomId).toBe('kitchen');
});

it('does not suggest the title of an existing goal', () => {
  const [title] = selectSuggestedTitles(TODAY, []);

  const goal = addGoal(store, { title });

  expect(selectSuggestedTitles(TODAY, [goal])).not.toContain(title);
});
