import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAudioService } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockNativePlayer(nativeState = {}) {
  const nativePlayer = {
    ...nativeState,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  return nativePlayer;
}

function createPlayer(nativeState = {}) {
  const nativePlayer = mockNativePlayer(nativeState);
  const onError = jest.fn();
  const player = createExpoAudioService().createLoopPlayer('rain', { onError });
  return { player, nativePlayer, onError };
}

it('sets the audio mode that background playback requires', async () => {
  await createExpoAudioService().enableBackgroundPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
});

it('loops the native player', () => {
  expect(createPlayer().nativePlayer.loop).toBe(true);
});

it.each([
  [{ paused: true, isBuffering: false }, true],
  [{ paused: true, isBuffering: true }, false],
  [{ paused: false, isBuffering: false }, false],
])('maps the native state %j to isPaused %s', (nativeState, expectedIsPaused) => {
  expect(createPlayer(nativeState).player.isPaused()).toBe(expectedIsPaused);
});

it('reports a native playback error with its trackId', () => {
  const { nativePlayer, onError } = createPlayer();
  const [, emitStatus] = nativePlayer.addListener.mock.lastCall;

  emitStatus({ error: 'Source error' });

  expect(onError).toHaveBeenCalledWith(
    new Error('Playback of trackId "rain" failed: Source error'),
  );
});

it.each(['pause', 'remove', 'release'])('calls the native %s on release', (methodName) => {
  const { player, nativePlayer } = createPlayer();

  player.release();

  expect(nativePlayer[methodName]).toHaveBeenCalledTimes(1);
});

describe('playChime', () => {
  function mockPlayerEndingWith(status) {
    const nativePlayer = mockNativePlayer({
      play() {
        const [, emitStatus] = nativePlayer.addListener.mock.lastCall;
        emitStatus(status);
      },
    });
    return nativePlayer;
  }

  it('releases the native player when playback finishes', async () => {
    const nativePlayer = mockPlayerEndingWith({ didJustFinish: true });

    await createExpoAudioService().playChime();

    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });

  it('keeps doNotMixPersistent while a loop player exists', async () => {
    mockPlayerEndingWith({ didJustFinish: true });
    const audio = createExpoAudioService();
    audio.createLoopPlayer('rain', { onError: jest.fn() });

    await audio.playChime();

    expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('doNotMixPersistent');
  });

  it('uses doNotMix after the last loop player is released', async () => {
    mockPlayerEndingWith({ didJustFinish: true });
    const audio = createExpoAudioService();
    audio.createLoopPlayer('rain', { onError: jest.fn() }).release();

    await audio.playChime();

    expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('doNotMix');
  });

  it('rejects on a native playback error', async () => {
    mockPlayerEndingWith({ error: 'Source error' });

    await expect(createExpoAudioService().playChime()).rejects.toThrow('Source error');
  });
});
