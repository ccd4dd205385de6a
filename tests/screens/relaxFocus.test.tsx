import { act, screen } from '@testing-library/react-native';

import { addGoal, setGoalCompleted } from '@/services/goals/goals';
import { isSourceCompleted } from '@/services/xpAwards';

import { pressButton, pressControl } from '../support/interactions';
import { PLAN_STEP } from '../support/relaxFixtures';
import { navigateTo, renderRelax, toggleSounds } from '../support/relaxSteps';

const PLAN_STEP_ROUTE = `/relax/focus?planStepId=${PLAN_STEP.id}`;

afterEach(() => jest.restoreAllMocks());

describe('plan step', () => {
  async function startPlanStepTimer() {
    const result = await renderRelax({
      route: '/',
      seed: (store) => store.saveRecord('planStep', PLAN_STEP),
    });
    await navigateTo(PLAN_STEP_ROUTE);
    return result;
  }

  it('starts the timer with the minutes of the step', async () => {
    await startPlanStepTimer();

    expect(await screen.findByText('of 10 min')).toBeOnTheScreen();
  });

  it('shows the step unchecked', async () => {
    await startPlanStepTimer();

    expect(await screen.findByRole('checkbox', { name: PLAN_STEP.text })).not.toBeChecked();
  });

  it.each([
    ['Tick it off', true],
    ['Not yet', false],
  ])(
    'after "%s" at the end of the timer, completion is %s',
    async (buttonName, expectedIsCompleted) => {
      const { app, advancePlayback } = await startPlanStepTimer();
      await advancePlayback({ minutes: 10 });

      await pressButton(buttonName);

      expect(isSourceCompleted(app.store, 'plan_step', PLAN_STEP.id)).toBe(expectedIsCompleted);
    },
  );

  it('also completes the goal that was made from the step', async () => {
    const { app } = await startPlanStepTimer();
    const goal = addGoal(app.store, { title: 'Goal of the step', planStepId: PLAN_STEP.id });

    await pressControl('checkbox', PLAN_STEP.text);

    expect(isSourceCompleted(app.store, 'goal', goal.id)).toBe(true);
  });

  it('restores the step after a restart', async () => {
    const { app } = await startPlanStepTimer();

    await app.restart('/relax');

    expect(screen.getByRole('checkbox', { name: PLAN_STEP.text })).toBeOnTheScreen();
  });

  it('keeps the remaining time when the same step is opened again', async () => {
    const { advancePlayback } = await startPlanStepTimer();
    await advancePlayback({ minutes: 3 });
    await pressButton('Back');

    await navigateTo(PLAN_STEP_ROUTE);

    expect(screen.getByText('7:00')).toBeOnTheScreen();
  });

  it('adds a sound without leaving the focus view', async () => {
    const { audio, advancePlayback } = await startPlanStepTimer();

    await pressButton('Add a sound');
    await toggleSounds('Rain');
    await advancePlayback({ minutes: 1 });

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7 });
  });

  it('explains the limit of three sounds inside the sheet', async () => {
    await startPlanStepTimer();
    await pressButton('Add a sound');

    await toggleSounds('Rain', 'Waves', 'Fan', 'Forest');

    expect(screen.getByText(/Turn one off to add Forest/)).toBeOnTheScreen();
  });

  it('keeps the text of the step off the lock screen', async () => {
    const { audio } = await startPlanStepTimer();

    expect(audio.getLockScreenMetadata()).toEqual({ title: 'A calm moment', artist: 'Sunpatch' });
  });

  it('explains a link to a deleted step', async () => {
    await renderRelax({ route: PLAN_STEP_ROUTE });

    expect(await screen.findByText('That step is no longer in your plan.')).toBeOnTheScreen();
  });
});

describe('focus environment', () => {
  it('shows the first unfinished goal of today', async () => {
    await renderRelax({
      seed: (store) => {
        setGoalCompleted(store, addGoal(store, { title: 'Open three letters' }), true);
        addGoal(store, { title: 'Make room on one chair' });
      },
    });

    expect(screen.getByRole('checkbox', { name: 'Make room on one chair' })).toBeOnTheScreen();
  });

  it('stops showing a ticked goal on the next visit', async () => {
    await renderRelax({ seed: (store) => addGoal(store, { title: 'Open three letters' }) });
    await pressControl('checkbox', 'Open three letters');
    await pressButton('Lovely');
    expect(screen.getByRole('checkbox', { name: 'Open three letters' })).toBeChecked();

    await pressControl('tab', 'Home');
    await pressControl('tab', 'Relax');

    expect(screen.queryByRole('checkbox', { name: 'Open three letters' })).not.toBeOnTheScreen();
  });

  it('changes the breathing guide to "Breathe out" after 4 seconds', async () => {
    await renderRelax();
    await pressButton('Scene');
    jest.useFakeTimers({ doNotFake: ['performance'] });
    await pressControl('switch', 'Breathing guide');

    await act(() => jest.advanceTimersByTime(4000));
    // On unmount, the open sheet needs a real timeout to leave the shared modal queue.
    jest.useRealTimers();

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });
});
