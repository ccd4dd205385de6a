import { act, screen } from '@testing-library/react-native';

import { startNarration, stopNarration } from '@/services/narration/narrator';

import { incrementSlider, pressButton, pressControl } from '../support/interactions';
import { navigateTo, renderRelax, toggleSounds } from '../support/relaxSteps';

afterEach(() => jest.restoreAllMocks());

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

    await incrementSlider(screen.getByLabelText('Rain volume'));

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.75 });
  });

  async function restartWhilePlaying() {
    const { app, audio } = await renderRelax();
    await toggleSounds('Waves');
    await app.restart('/relax');
    return { audio };
  }

  it('restores the mix after a restart', async () => {
    await restartWhilePlaying();

    expect(screen.getByRole('checkbox', { name: 'Waves' })).toBeChecked();
  });

  it('does not play the restored mix', async () => {
    const { audio } = await restartWhilePlaying();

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
