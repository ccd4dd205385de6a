import type { TrackId } from '@/data/sounds';

import type { MixSound } from './mix';
import type { FocusTimer } from './timer';

export type TrackVolumes = Map<TrackId, number>;

interface PlaybackConditions {
  sounds: MixSound[];
  timer: FocusTimer | null;
  isNarrating: boolean;
}

const FADE_DURATION_MS = 20_000;
// Shorter than the 4 s of chime.wav, so the timer finishes before the chime loops.
const CHIME_DURATION_MS = 3000;
const NARRATION_GAIN = 0.25;

/** Returns the tracks that should be loaded and the gain of each. */
export function calculateTrackVolumes({
  sounds,
  timer,
  isNarrating,
}: PlaybackConditions): TrackVolumes {
  const remainingMs = timer?.remainingMs ?? Infinity;
  // Loudness is perceived logarithmically, so a linear fade would seem to stop abruptly.
  const fadeGain = Math.min(1, remainingMs / FADE_DURATION_MS) ** 2;
  const gain = isNarrating ? fadeGain * NARRATION_GAIN : fadeGain;
  const volumes: TrackVolumes = new Map(
    sounds.map(({ soundId, volume }) => [soundId, volume * gain]),
  );

  // A silent mix has no fade to signal the end of the timer.
  if (remainingMs <= CHIME_DURATION_MS && sounds.every(({ volume }) => volume === 0)) {
    volumes.set('chime', 1);
  }
  return volumes;
}
