import type { TrackId } from '@/data/sounds';
import type {
  AudioService,
  LockScreenMetadata,
  LoopPlayer,
  LoopPlayerListeners,
} from '@/services/device/audio';

interface PlayerState {
  trackId: TrackId;
  listeners: LoopPlayerListeners;
  isPlaying: boolean;
  volume: number;
  lockScreenMetadata: LockScreenMetadata | null;
}

/** An in-memory AudioService for Jest. The extra methods act as the operating system. */
export interface AudioStandIn extends AudioService {
  /** Returns the volume of each track that a listener would hear. */
  getAudibleVolumes(): Partial<Record<TrackId, number>>;
  getPlayerCount(): number;
  /** Returns the number of `playChime` calls. */
  getChimeCount(): number;
  getLockScreenMetadata(): LockScreenMetadata | null;
  /** Sends the periodic status event of each playing player. */
  emitStatusUpdates(): void;
  /** Toggles only the player that owns the lock screen, as both platforms do. */
  pressLockScreenButton(): void;
  /** Pauses every player, as unplugging headphones does. */
  pauseAllPlayers(): void;
  /** While `isInCall` is true, players are paused and `play` has no effect, as on Android. */
  setIsInCall(isInCall: boolean): void;
  failTrack(trackId: TrackId): void;
}

export function createAudioStandIn(): AudioStandIn {
  let players: PlayerState[] = [];
  let interruptedPlayers: PlayerState[] = [];
  let canPlay = true;
  let chimeCount = 0;

  function getPlayingPlayers(): PlayerState[] {
    return players.filter((player) => player.isPlaying);
  }

  function getLockScreenPlayer(): PlayerState | undefined {
    return players.find((player) => player.lockScreenMetadata);
  }

  function setIsPlaying(targets: PlayerState[], isPlaying: boolean): void {
    for (const player of targets) {
      player.isPlaying = isPlaying;
    }
    targets.forEach((player) => player.listeners.onStatusUpdate?.());
  }

  function createLoopPlayer(trackId: TrackId, listeners: LoopPlayerListeners): LoopPlayer {
    const player: PlayerState = {
      trackId,
      listeners,
      isPlaying: false,
      volume: 1,
      lockScreenMetadata: null,
    };
    players.push(player);
    return {
      play: () => {
        player.isPlaying = canPlay;
      },
      pause: () => {
        player.isPlaying = false;
        // On Android, an explicit pause cancels the automatic resume after a call.
        interruptedPlayers = interruptedPlayers.filter((otherPlayer) => otherPlayer !== player);
      },
      isPaused: () => !player.isPlaying,
      setVolume: (volume) => {
        player.volume = volume;
      },
      showOnLockScreen: (metadata) => {
        player.lockScreenMetadata = metadata;
      },
      release: () => {
        players = players.filter((otherPlayer) => otherPlayer !== player);
      },
    };
  }

  return {
    enableBackgroundPlayback: () => Promise.resolve(),
    createLoopPlayer,
    playChime: async () => {
      chimeCount += 1;
    },
    getChimeCount: () => chimeCount,
    getAudibleVolumes: () =>
      Object.fromEntries(
        getPlayingPlayers()
          .filter(({ trackId, volume }) => trackId !== 'silence' && volume > 0)
          .map(({ trackId, volume }) => [trackId, volume]),
      ),
    getPlayerCount: () => players.length,
    getLockScreenMetadata: () => getLockScreenPlayer()?.lockScreenMetadata ?? null,
    emitStatusUpdates: () => setIsPlaying(getPlayingPlayers(), true),
    pressLockScreenButton: () => {
      const player = getLockScreenPlayer();
      if (!player) {
        throw new Error('pressLockScreenButton requires a player that owns the lock screen');
      }
      setIsPlaying([player], !player.isPlaying);
    },
    pauseAllPlayers: () => setIsPlaying(getPlayingPlayers(), false),
    setIsInCall: (isInCall) => {
      canPlay = !isInCall;
      if (isInCall) {
        interruptedPlayers = getPlayingPlayers();
      }
      setIsPlaying(interruptedPlayers, !isInCall);
    },
    failTrack: (trackId) =>
      players
        .find((player) => player.trackId === trackId)
        ?.listeners.onError(new Error(`Simulated playback failure of trackId "${trackId}"`)),
  };
}
