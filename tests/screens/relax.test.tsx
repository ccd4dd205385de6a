import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addGoal, setGoalCompleted } from '@/services/goals/goals';
import { startNarration, stopNarration } from '@/services/narration/narrator';
import { isCompleted } from '@/services/xpAwards';

import { openHeadlessSession } from '../support/accounts';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { mockPlaybackClock } from '../support/playbackClock';
import { FOCUS_PRESET, PLAN_STEP } from '../support/relaxFixtures';
import { renderApp } from '../support/renderApp';

const PLAN_STEP_ROUTE = `/relax/focus?planStepId=${PLAN_STEP.id}`;

afterEach(() => jest.restoreAllMocks());

async function renderRelax(options = {}) {
  const app = await renderApp({ route: '/relax', ...options });
  const { audio } = app.services;
  const advanceClock = mockPlaybackClock(audio);
  return { app, audio, advancePlayback: (duration) => act(() => advanceClock(duration)) };
}

async function toggleSounds(...soundNames) {
  for (const soundName of soundNames) await pressControl('checkbox', soundName);
}

function navigateTo(route) {
  return act(async () => router.navigate(route));
}

describe('mixer', () => {
  it('explains the limit when a fourth sound is pressed', async () => {
    await renderRelax();

    await toggleSounds('Rain', 'Waves', 'Fan', 'Forest');

    expect(
      screen.getByText('You can mix up to 3 sounds. Turn one off to add Forest.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Forest' })).not.toBeChecked();
  });

  it('changes the volume of a sound with its slider', async () => {
    const { audio } = await renderRelax();
    await toggleSounds('Rain');

    await fireEvent(screen.getByLabelText('Rain volume'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.75 });
  });

  it('restores the mix after a restart without playing it', async () => {
    const { app, audio } = await renderRelax();
    await toggleSounds('Waves');

    await app.restart('/relax');

    expect(screen.getByRole('checkbox', { name: 'Waves' })).toBeChecked();
    expect(audio.getPlayerCount()).toBe(0);
  });

  it('lowers the sounds during narration', async () => {
    const { app, audio } = await renderRelax();
    const { speech } = app.services;
    await toggleSounds('Rain');

    await act(async () => {
      void startNarration(speech, { ownerId: 'tip', text: 'Hello', voiceId: null, rate: 1 });
    });

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.175 });
    await act(() => stopNarration(speech, 'tip'));
  });

  it('offers a retry after a playback error', async () => {
    const { audio } = await renderRelax();
    await toggleSounds('Rain');
    await act(() => audio.failTrack('rain'));

    await pressButton('Try again');

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7 });
  });

  it('releases every player at sign-out', async () => {
    const { app, audio } = await renderRelax();
    await toggleSounds('Rain');

    await act(() => app.sessionManager.signOut(app.member));

    expect(audio.getPlayerCount()).toBe(0);
  });

  it('does not change the record store while the timer counts down', async () => {
    const { app, advancePlayback } = await renderRelax({ isOnline: false });
    await pressButton('Start timer');
    const setLocalValue = jest.spyOn(app.store, 'setLocalValue');

    await advancePlayback({ minutes: 1 });

    expect(setLocalValue).not.toHaveBeenCalled();
  });
});

describe('timer after a restart', () => {
  async function startRainTimer() {
    const result = await renderRelax();
    await toggleSounds('Rain');
    await pressButton('Start timer');
    await result.advancePlayback({ minutes: 4 });
    return result;
  }

  it('is paused if it was running', async () => {
    const { app, audio } = await startRainTimer();

    await app.restart('/relax');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(audio.getPlayerCount()).toBe(0);
  });

  it('resumes from the time at which it was paused', async () => {
    const { app, advancePlayback } = await startRainTimer();
    await pressButton('Pause');
    await app.restart('/relax');

    await pressButton('Resume');
    await advancePlayback({ minutes: 1 });

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  it('is absent if it was stopped', async () => {
    const { app } = await startRainTimer();
    await pressButton('Stop');

    await app.restart('/relax');

    expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  });
});

describe('now-playing bar', () => {
  async function startTimerAndOpenHome() {
    const result = await renderRelax();
    await toggleSounds('Rain', 'Forest');
    await pressButton('Start timer');
    await pressControl('tab', 'Home');
    return result;
  }

  it('shows the mix and the remaining time on another tab', async () => {
    const { advancePlayback } = await startTimerAndOpenHome();

    await advancePlayback({ minutes: 1 });

    expect(screen.getByText('Rain & Forest')).toBeOnTheScreen();
    expect(screen.getByText('14:00 left')).toBeOnTheScreen();
  });

  it('appears on a screen above the tabs', async () => {
    await startTimerAndOpenHome();

    await navigateTo('/journal');

    expect(await screen.findByText('15:00 left')).toBeOnTheScreen();
  });

  it('pauses playback', async () => {
    const { audio } = await startTimerAndOpenHome();

    await pressButton('Pause');

    expect(audio.getAudibleVolumes()).toEqual({});
  });

  it('reports a finished timer without opening a dialog', async () => {
    const { advancePlayback } = await startTimerAndOpenHome();

    await advancePlayback({ minutes: 15 });

    expect(screen.getByText('Your timer has finished')).toBeOnTheScreen();
    expect(
      screen.queryByText('You gave it 15 minutes', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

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
    expect(screen.getByRole('checkbox', { name: PLAN_STEP.text })).not.toBeChecked();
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

      expect(isCompleted(app.store, 'plan_step', PLAN_STEP.id)).toBe(expectedIsCompleted);
    },
  );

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

describe('presets', () => {
  function renderSavedPreset() {
    return renderRelax({
      route: '/relax/mixes',
      seed: (store) => store.saveRecord('focusPreset', FOCUS_PRESET),
    });
  }

  it('syncs a preset that was saved offline to another phone', async () => {
    const { app } = await renderRelax({ isOnline: false });
    await toggleSounds('Brown noise');
    await pressButton('Scene');
    await pressControl('radio', 'Seaside');
    await pressButton('Done');
    await pressButton('My mixes');
    await pressButton('Save current mix');
    await fillField('Name', '  Кухня 🌊 ');
    await pressButton('Save');

    await app.setOnline(true);
    await app.syncRecords();

    const otherPhone = await openHeadlessSession(app.account);
    expect(otherPhone.store.listRecords('focusPreset')).toMatchObject([
      {
        name: 'Кухня 🌊',
        sounds: [{ soundId: 'brown_noise', volume: 0.7 }],
        timerMinutes: 15,
        sceneId: 'seaside',
      },
    ]);
  });

  it('applies the sounds and timer length of a preset', async () => {
    const { audio } = await renderSavedPreset();

    await pressButton('Play Evening sort');

    expect(await screen.findByText('25:00')).toBeOnTheScreen();
    expect(audio.getAudibleVolumes()).toEqual({ fireside: 0.9, rain: 0.3 });
  });

  it('renames a preset', async () => {
    await renderSavedPreset();
    await pressButton('Options for Evening sort');
    await pressButton('Rename');

    await fillField('Name', 'Sunday papers');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Play Sunday papers/ })).toBeOnTheScreen();
  });

  it('rejects a blank name', async () => {
    await renderSavedPreset();
    await pressButton('Save current mix');

    await fillField('Name', '   ');
    await pressButton('Save');

    expect(await screen.findByText('Please give your mix a name.')).toBeOnTheScreen();
  });

  it('shows the empty state after the last preset is deleted', async () => {
    await renderSavedPreset();
    await pressButton('Options for Evening sort');

    await pressButton('Delete');

    expect(await screen.findByText('Keep a mix you like')).toBeOnTheScreen();
  });
});
