import { flushPromises, startFocusSession } from '../../../tests/support/focusSession';

afterEach(() => jest.restoreAllMocks());

describe('mixing', () => {
  it('plays a sound as soon as it is selected', async () => {
    const { audio } = await startFocusSession({ soundIds: ['waves'], timerMinutes: 0 });

    expect(audio.getAudibleVolumes()).toEqual({ waves: 0.7 });
  });

  it('adds a sound while playing', async () => {
    const { audio, session } = await startFocusSession();

    session.toggleSound('fan');

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.7, fan: 0.7 });
  });

  it('removes a sound while playing', async () => {
    const { audio, session } = await startFocusSession();

    session.toggleSound('rain');

    expect(audio.getAudibleVolumes()).toEqual({ forest: 0.7 });
  });

  it('ignores a fourth sound', async () => {
    const { audio } = await startFocusSession({ soundIds: ['rain', 'fan', 'waves', 'forest'] });

    expect(Object.keys(audio.getAudibleVolumes())).toEqual(['rain', 'fan', 'waves']);
  });

  it('changes the volume of one sound only', async () => {
    const { audio, session } = await startFocusSession();

    session.setSoundVolume('forest', 0.4);

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.4 });
  });

  it('releases every player when the last sound of an untimed mix is removed', async () => {
    const { audio, session } = await startFocusSession({ soundIds: ['rain'], timerMinutes: 0 });

    session.toggleSound('rain');

    expect(audio.getPlayerCount()).toBe(0);
  });

  it('keeps the timer running when the last sound is removed', async () => {
    const { session, advancePlayback, getState } = await startFocusSession({ soundIds: ['rain'] });

    session.toggleSound('rain');
    advancePlayback({ minutes: 1 });

    expect(getState().timer.remainingMs).toBe(240_000);
  });

  it('stays silent when a sound is added to a paused timer', async () => {
    const { audio, session } = await startFocusSession();
    session.pausePlayback();

    session.toggleSound('fan');
    await flushPromises();

    expect(audio.getAudibleVolumes()).toEqual({});
  });

  it('keeps the remaining time when settings are applied to a running timer', async () => {
    const { session, advancePlayback, getState } = await startFocusSession();
    advancePlayback({ minutes: 1 });

    session.applySettings({
      sounds: [{ soundId: 'fan', volume: 1 }],
      timerMinutes: 45,
      sceneId: 'hearth',
    });

    expect(getState().timer).toEqual({ durationMinutes: 5, remainingMs: 240_000 });
  });

  it('plays applied settings while the timer is paused', async () => {
    const { audio, session } = await startFocusSession();
    session.pausePlayback();

    session.applySettings({
      sounds: [{ soundId: 'fan', volume: 1 }],
      timerMinutes: 45,
      sceneId: 'hearth',
    });
    await flushPromises();

    expect(audio.getAudibleVolumes()).toEqual({ fan: 1 });
  });

  it('sets a constant volume once, however many playback events arrive', async () => {
    const { audio, session, advancePlayback } = await startFocusSession({ timerMinutes: 90 });
    const player = { play: jest.fn(), setVolume: jest.fn() };
    jest.spyOn(audio, 'createLoopPlayer').mockReturnValueOnce(player);

    session.toggleSound('fan');
    advancePlayback({ minutes: 60 });

    expect(player.setVolume).toHaveBeenCalledTimes(1);
  });
});

describe('narration', () => {
  it('lowers every sound to a quarter', async () => {
    const { audio, session } = await startFocusSession();

    session.setIsNarrating(true);

    expect(audio.getAudibleVolumes()).toEqual({ rain: 0.175, forest: 0.175 });
  });

  it('restores a volume that was changed during narration', async () => {
    const { audio, session } = await startFocusSession();
    session.setIsNarrating(true);
    session.setSoundVolume('rain', 1);

    session.setIsNarrating(false);

    expect(audio.getAudibleVolumes()).toEqual({ rain: 1, forest: 0.7 });
  });
});

describe('failures', () => {
  it('creates no player when playback is stopped before it has started', async () => {
    const { audio, session } = await startFocusSession({ soundIds: [], timerMinutes: 0 });

    session.toggleSound('rain');
    session.stopPlayback();
    await flushPromises();

    expect(audio.getPlayerCount()).toBe(0);
  });

  it('reports a failure to enable background playback', async () => {
    const { audio, session, getState } = await startFocusSession({ soundIds: [], timerMinutes: 0 });
    const expectedError = new Error('setCategory failed');
    jest.spyOn(audio, 'enableBackgroundPlayback').mockRejectedValue(expectedError);

    session.toggleSound('rain');
    await flushPromises();

    expect(getState()).toMatchObject({ playbackStatus: 'stopped', playbackError: expectedError });
  });

  it('reports a failure to create a player', async () => {
    const { audio, session, getState } = await startFocusSession();
    const expectedError = new Error('AudioTrack init failed');
    jest.spyOn(audio, 'createLoopPlayer').mockImplementation(() => {
      throw expectedError;
    });

    session.toggleSound('fan');

    expect(getState()).toMatchObject({ playbackStatus: 'stopped', playbackError: expectedError });
  });
});
