import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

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

function createLoopPlayer(
  trackId: TrackId,
  { onStatusUpdate, onError }: LoopPlayerListeners,
): LoopPlayer {
  const player = createAudioPlayer(TRACK_ASSETS[trackId], {
    updateInterval: onStatusUpdate ? STATUS_INTERVAL_MS : UNOBSERVED_STATUS_INTERVAL_MS,
    // External playback would give an AirPlay receiver one player's track instead of the mix.
    allowsExternalPlayback: false,
  });
  player.loop = true;
  const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) {
      onError(new Error(`Playback of trackId "${trackId}" failed: ${error}`));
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
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createExpoAudioService(): AudioService {
  return {
    // Lock-screen controls, and pausing for calls on Android, both require doNotMix.
    enableBackgroundPlayback: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      }),
    createLoopPlayer,
  };
}
