import { screen } from '@testing-library/react-native';

import { saveGoalForm } from '@/services/goals/goalForm';
import { addGoal, setGoalCompleted } from '@/services/goals/goals';

import { addGoalThroughScreen } from '../support/goalSteps';
import {
  fillField,
  pressButton,
  pressControl,
  setAppState,
  setSystemDate,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { countDrafts, seedActiveDates } from '../support/stores';

const TITLE = 'Post the parcel';
const FRIDAY = '2026-12-04T12:00Z';
const SATURDAY = '2026-12-05T12:00Z';
const SUNDAY = '2026-12-06T12:00Z';

const seedGoal = (store) => addGoal(store, { title: TITLE });
const queryGoal = (name = TITLE) => screen.queryByRole('checkbox', { name });

async function resumeAppAt(instant) {
  await setAppState('background');
  setSystemDate(instant);
  await setAppState('active');
}

beforeEach(() => setSystemDate(FRIDAY));

it('plays the haptic when a goal is completed', async () => {
  const app = await renderApp({ seed: seedGoal });

  await pressControl('checkbox', TITLE);

  expect(app.services.haptics.playSuccess).toHaveBeenCalled();
});

it('names the limit for a title of 81 characters', async () => {
  await renderApp();

  await addGoalThroughScreen('a'.repeat(81));

  expect(await screen.findByRole('alert')).toHaveTextContent(/80 characters/);
});

it('edits the title', async () => {
  await renderApp({ seed: seedGoal });

  await pressButton(`Options for ${TITLE}`);
  await pressButton('Edit');
  await fillField('One small step', 'Post two parcels');
  await pressButton('Save goal');

  expect(queryGoal('Post two parcels')).toBeOnTheScreen();
});

it('restores a deleted goal on Undo', async () => {
  await renderApp({ seed: seedGoal });
  await pressButton(`Options for ${TITLE}`);
  await pressButton('Delete');
  await screen.findByText('Add one small step for today');

  await pressButton('Undo');

  expect(queryGoal()).toBeOnTheScreen();
});

it('keeps an unsaved title across a restart', async () => {
  const app = await renderApp();
  await pressButton('Add goal');
  await fillField('One small step', 'Half a thou');

  await app.restart();
  await pressButton('Add goal');

  expect(await screen.findByLabelText('One small step')).toHaveDisplayValue('Half a thou');
});

it('keeps an abandoned edit only until its day has passed', async () => {
  const app = await renderApp({ seed: seedGoal });
  await pressButton(`Options for ${TITLE}`);
  await pressButton('Edit');
  await fillField('One small step', 'Post two');
  await pressButton('Close');
  await app.syncRecords();
  expect(countDrafts(app.store)).toBe(1);

  await resumeAppAt(SATURDAY);

  expect(countDrafts(app.store)).toBe(0);
});

it('shows a repeating goal only on its weekdays', async () => {
  await renderApp();
  await pressButton('Add goal');
  await fillField('One small step', TITLE);
  await pressControl('switch', 'Repeat');
  await pressControl('checkbox', 'Saturday');
  await pressButton('Save goal');

  await resumeAppAt(SATURDAY);
  expect(queryGoal()).toBeNull();
  await resumeAppAt(SUNDAY);
  expect(queryGoal()).toBeOnTheScreen();
});

it('shows the next day at midnight while the app is open', async () => {
  setSystemDate('2026-12-04T23:59:56+09:00');
  await renderApp({
    profile: { timezone: 'Asia/Tokyo' },
    seed: (store) => saveGoalForm(store, {}, { title: TITLE, roomId: null, weekdays: [6] }),
  });

  expect(await screen.findByRole('checkbox', { name: TITLE })).toBeOnTheScreen();
});

it('moves an unfinished goal to today', async () => {
  await renderApp({ route: '/goals', seed: seedGoal });
  await resumeAppAt(SUNDAY);

  await pressButton(`Move to today: ${TITLE}`);

  expect(queryGoal()).toBeOnTheScreen();
});

it('lists a completed goal under its day in the history', async () => {
  await renderApp({
    route: '/goals',
    seed: (store) => setGoalCompleted(store, seedGoal(store), true),
  });
  await resumeAppAt(SUNDAY);

  await pressControl('radio', 'History');

  expect(screen.getByText('Friday 4 December')).toBeOnTheScreen();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('shows "Welcome back" with the active day count after missed days', async () => {
  await renderApp({ seed: (store) => seedActiveDates(store, ['2026-11-01', '2026-11-20']) });

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByText(/2 active days/)).toBeOnTheScreen();
});
