import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { TrackId } from '@/data/sounds';
import type { AudioService, LoopPlayer, LoopPlayerListeners } from '@/services/device/audio';

import brownNoise from '../../../../assets/sounds/brown_noise.wav';
import chime from '../../../../assets/sounds/chime.wav';
import fan from '../../../../assets/sounds/fan.wav';
import fireside from '../../../../assets/sounds/fireside.wav';
import forest from '../../../../assets/sounds/forest.wav';
import rain from '../../../../assets/sounds/rain.wav';
import silence from '../../../../assets/sounds/silence.wav';
import waves from '../../../../assets/sounds/waves.wav';

const TRACK_ASSETS: Record<TrackId, number> = {
  rain,
  waves,
  brown_noise: brownNoise,
  fan,
  forest,
  fireside,
  chime,
  silence,
};

const STATUS_INTERVAL_MS = 250;
// expo-audio cannot disable periodic events, so a player without a status listener gets them rarely.
const UNOBSERVED_STATUS_INTERVAL_MS = 60_000;

function createPlaybackError(trackId: TrackId, message: string): Error {
  return new Error(`Playback of trackId "${trackId}" failed: ${message}`);
}

function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

function createLoopPlayer(
  trackId: TrackId,
  { onStatusUpdate, onError }: LoopPlayerListeners,
  onRelease: () => void,
): LoopPlayer {
  const player = createAudioPlayer(TRACK_ASSETS[trackId], {
    updateInterval: onStatusUpdate ? STATUS_INTERVAL_MS : UNOBSERVED_STATUS_INTERVAL_MS,
    // External playback would give an AirPlay receiver one player's track instead of the mix.
    allowsExternalPlayback: false,
  });
  player.loop = true;
  const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) {
      onError(createPlaybackError(trackId, error));
    } else {
      onStatusUpdate?.();
    }
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // Android also reports `paused` while a player that was told to play is still buffering.
    isPaused: () => player.paused && !player.isBuffering,
    setVolume: (volume) => {
      player.volume = volume;
    },
    // isLiveStream hides the seek bar, which would show the position in the loop.
    showOnLockScreen: (metadata) =>
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true }),
    release: () => {
      subscription.remove();
      releasePlayer(player);
      onRelease();
    },
  };
}

/** Lock-screen controls, and pausing for calls on Android, require one of these two modes. */
function setAudioMode(interruptionMode: 'doNotMix' | 'doNotMixPersistent'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}

// With doNotMix, an interrupted music app would resume whenever the mix pauses or fades out.
function enableBackgroundPlayback(): Promise<void> {
  return setAudioMode('doNotMixPersistent');
}

async function playChime(isMixLoaded: boolean): Promise<void> {
  // Other apps resume after a chime alone. The mode is global, so a loaded mix keeps its own.
  await setAudioMode(isMixLoaded ? 'doNotMixPersistent' : 'doNotMix');
  const player = createAudioPlayer(chime);
  try {
    await new Promise<void>((resolve, reject) => {
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(createPlaybackError('chime', error));
        if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    releasePlayer(player);
  }
}

export function createExpoAudioService(): AudioService {
  const loopPlayers = new Set<LoopPlayer>();
  return {
    enableBackgroundPlayback,
    createLoopPlayer: (trackId, listeners) => {
      const player = createLoopPlayer(trackId, listeners, () => {
        loopPlayers.delete(player);
      });
      loopPlayers.add(player);
      return player;
    },
    playChime: () => playChime(loopPlayers.size > 0),
  };
}
