import { flushPromises, startFocusSession } from '../../../tests/support/focusSession';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'performance'] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('countdown', () => {
  it('regression case 11: 2 sounds are audible at 4:30 of 5 minutes with JS timers frozen', async () => {
    const { audio, advancePlayback } = await startFocusSession();

    advancePlayback({ minutes: 4, seconds: 30 });

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.7 });
  });

  it('regression case 11: 2 sounds are silent at 5:00 of 5 minutes with JS timers frozen', async () => {
    const { audio, advancePlayback } = await startFocusSession();

    advancePlayback({ minutes: 5 });

    expect(audio.getAudibleVolumes()).toEqual({});
  });

  it('regression case 12: has 3:00 left after a 10-minute pause at 2:00 of 5 minutes', async () => {
    const { session, advancePlayback, getState } = await startFocusSession();
    advancePlayback({ minutes: 2 });

    session.pausePlayback();
    advancePlayback({ minutes: 10 });
    session.startPlayback();
    await flushPromises();

    expect(getState()).toMatchObject({
      playbackStatus: 'playing',
      timer: { remainingMs: 180_000 },
    });
  });

  it('fades to 0 in steps of less than 0.02', async () => {
    const { audio, advancePlayback } = await startFocusSession();
    const getRainVolume = () => audio.getAudibleVolumes().rain ?? 0;
    advancePlayback({ minutes: 4, seconds: 40 });

    const decrements = Array.from({ length: 80 }, () => {
      const previousVolume = getRainVolume();
      advancePlayback({ seconds: 0.25 });
      return previousVolume - getRainVolume();
    });

    expect(Math.min(...decrements)).toBeGreaterThan(0);
    expect(Math.max(...decrements)).toBeLessThan(0.02);
  });

  it('releases every player when a 90-minute timer finishes', async () => {
    const { audio, advancePlayback, getState } = await startFocusSession({ timerMinutes: 90 });

    advancePlayback({ minutes: 90 });

    expect(getState().finishedMinutes).toBe(90);
    expect(audio.getPlayerCount()).toBe(0);
  });

  it('ignores a change of the system clock', async () => {
    const { advancePlayback, getState } = await startFocusSession();

    jest.setSystemTime(Date.now() + 3_600_000);
    advancePlayback({ minutes: 1 });

    expect(getState().timer.remainingMs).toBe(240_000);
  });

  it('counts down with no sound selected', async () => {
    const { advancePlayback, getState } = await startFocusSession({ soundIds: [] });

    advancePlayback({ minutes: 5 });

    expect(getState().finishedMinutes).toBe(5);
  });

  it('plays the chime at the end of a timer with no sound', async () => {
    const { audio, advancePlayback } = await startFocusSession({ soundIds: [] });

    advancePlayback({ minutes: 4, seconds: 58 });

    expect(audio.getAudibleVolumes()).toEqual({ chime: 1 });
  });

  it('plays no chime over a fading mix', async () => {
    const { audio, advancePlayback } = await startFocusSession();

    advancePlayback({ minutes: 4, seconds: 58 });

    expect(Object.keys(audio.getAudibleVolumes())).toEqual(['rain', 'forest']);
  });
});

describe.each([
  ['the lock-screen button', (audio) => audio.pressLockScreenButton()],
  ['a call', (audio) => audio.setIsInCall(true)],
  ['unplugged headphones', (audio) => audio.pauseAllPlayers()],
])('interruption by %s', (_, interruptPlayback) => {
  it('silences every sound', async () => {
    const { audio } = await startFocusSession();

    interruptPlayback(audio);

    expect(audio.getAudibleVolumes()).toEqual({});
  });

  it('pauses the timer', async () => {
    const { audio, advancePlayback, getState } = await startFocusSession();
    advancePlayback({ minutes: 2 });

    interruptPlayback(audio);
    advancePlayback({ minutes: 10 });

    expect(getState()).toMatchObject({ playbackStatus: 'paused', timer: { remainingMs: 180_000 } });
  });
});

describe('resuming', () => {
  it('resumes every sound from the lock screen', async () => {
    const { audio } = await startFocusSession();
    audio.pressLockScreenButton();

    audio.pressLockScreenButton();

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.7 });
  });

  it('resumes every sound after a call that outlasts the timer', async () => {
    const { audio, advancePlayback } = await startFocusSession();
    audio.setIsInCall(true);
    advancePlayback({ minutes: 10 });

    audio.setIsInCall(false);

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.7 });
  });

  it('stays paused when the system refuses playback during a call', async () => {
    const { audio, session, getState } = await startFocusSession();
    audio.setIsInCall(true);

    session.startPlayback();
    await flushPromises();

    expect(getState().playbackStatus).toBe('paused');
  });

  it('continues from the remaining time after a playback error', async () => {
    const { audio, session, advancePlayback, getState } = await startFocusSession();
    advancePlayback({ minutes: 2 });
    audio.failTrack('rain');
    advancePlayback({ minutes: 1 });

    session.startPlayback();
    await flushPromises();

    expect(getState()).toMatchObject({ playbackError: null, timer: { remainingMs: 180_000 } });
    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.7 });
  });
});
