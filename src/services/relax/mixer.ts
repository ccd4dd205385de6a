import type { TrackId } from '@/data/sounds';
import type { TrackVolumes } from '@/logic/relax/trackVolumes';
import type { AudioService, LoopPlayer } from '@/services/device/audio';

export interface Mixer {
  play(): void;
  pause(): void;
  /** Loads and releases players so that exactly the tracks in `volumes` remain. */
  setTrackVolumes(volumes: TrackVolumes): void;
  /** Releases every player and removes the lock-screen controls. */
  stop(): void;
}

interface MixerListeners {
  onStatusUpdate: (isPlaying: boolean) => void;
  onError: (error: Error) => void;
}

interface Channel {
  player: LoopPlayer;
  volume: number;
}

// Anyone can read the lock screen, so it never shows a goal, plan step or preset name.
const LOCK_SCREEN_METADATA = { title: 'A calm moment', artist: 'Sunpatch' };

/**
 * Lock-screen controls operate a single player. A silent control player therefore owns them for as
 * long as the mixer runs, and each channel follows its pause state.
 */
export function createMixer(
  audio: AudioService,
  { onStatusUpdate, onError }: MixerListeners,
): Mixer {
  const channels = new Map<TrackId, Channel>();
  let controlPlayer: LoopPlayer | null = null;
  let isPlaying = false;

  // Reads the player instead of an event payload, which can predate the latest play or pause call.
  // It never pauses controlPlayer, because that would cancel Android's resume after a call.
  function propagatePauseState(): void {
    if (!controlPlayer) return;
    const wasPlaying = isPlaying;
    isPlaying = !controlPlayer.isPaused();
    if (isPlaying !== wasPlaying) {
      channels.forEach(({ player }) => (isPlaying ? player.play() : player.pause()));
    }
    onStatusUpdate(isPlaying);
  }

  function addChannel(trackId: TrackId, volume: number): void {
    const player = audio.createLoopPlayer(trackId, { onError });
    channels.set(trackId, { player, volume });
    player.setVolume(volume);
    if (isPlaying) {
      player.play();
    }
  }

  function setTrackVolumes(volumes: TrackVolumes): void {
    channels.forEach(({ player }, trackId) => {
      if (!volumes.has(trackId)) {
        player.release();
        channels.delete(trackId);
      }
    });
    volumes.forEach((volume, trackId) => {
      const channel = channels.get(trackId);
      if (!channel) {
        addChannel(trackId, volume);
      } else if (channel.volume !== volume) {
        channel.volume = volume;
        channel.player.setVolume(volume);
      }
    });
  }

  return {
    play() {
      if (!controlPlayer) {
        controlPlayer = audio.createLoopPlayer('silence', {
          onStatusUpdate: propagatePauseState,
          onError,
        });
        controlPlayer.showOnLockScreen(LOCK_SCREEN_METADATA);
      }
      controlPlayer.play();
      propagatePauseState();
    },
    pause() {
      controlPlayer?.pause();
      propagatePauseState();
    },
    setTrackVolumes,
    stop() {
      setTrackVolumes(new Map());
      controlPlayer?.release();
      controlPlayer = null;
      isPlaying = false;
    },
  };
}
