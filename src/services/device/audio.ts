import type { TrackId } from '@/data/sounds';

export interface LoopPlayerListeners {
  /** Called about four times a second while playing and on each pause or resume, in the background too. */
  onStatusUpdate?: () => void;
  onError: (error: Error) => void;
}

export interface LockScreenMetadata {
  title: string;
  artist: string;
}

/** Plays one bundled track in an endless loop. */
export interface LoopPlayer {
  play(): void;
  pause(): void;
  /** The system pauses a player for a call, unplugged headphones or the lock-screen button. */
  isPaused(): boolean;
  /** `volume` is a linear gain between 0 and 1. */
  setVolume(volume: number): void;
  /** Gives this player the lock-screen controls until it is released. Call it in the foreground. */
  showOnLockScreen(metadata: LockScreenMetadata): void;
  release(): void;
}

export interface AudioService {
  enableBackgroundPlayback(): Promise<void>;
  createLoopPlayer(trackId: TrackId, listeners: LoopPlayerListeners): LoopPlayer;
  /** Plays the chime once, over any looping tracks. Resolves when it ends. */
  playChime(): Promise<void>;
}
