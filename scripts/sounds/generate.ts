// Synthesizes every file in assets/sounds and prints the measurements that docs/audio.md quotes.
import { statSync } from 'node:fs';

import { masterTrack } from './mastering';
import {
  measureLoudness,
  measurePeak,
  measureSeamLevelDb,
  measureSeamStepRatio,
} from './measurements';
import { createRandomGenerator } from './random';
import { synthesizeBrownNoise } from './synthesizers/brownNoise';
import { synthesizeChime } from './synthesizers/chime';
import { synthesizeFan } from './synthesizers/fan';
import { synthesizeFireside } from './synthesizers/fireside';
import { synthesizeForest } from './synthesizers/forest';
import { synthesizeRain } from './synthesizers/rain';
import { synthesizeWaves } from './synthesizers/waves';
import { getTrackPath, readTrack, writeTrack } from './trackFiles';

// Each sample rate is the lowest that covers the sound's spectrum, which allows stereo within
// the 12 MB budget. The durations differ so that a mix repeats far less often than its sounds do.
const LOOPS = [
  { trackId: 'rain', synthesize: synthesizeRain, sampleRate: 24_000, durationSeconds: 23, seed: 1 },
  {
    trackId: 'waves',
    synthesize: synthesizeWaves,
    sampleRate: 16_000,
    durationSeconds: 33,
    seed: 2,
  },
  {
    trackId: 'brown_noise',
    synthesize: synthesizeBrownNoise,
    sampleRate: 11_025,
    durationSeconds: 21,
    seed: 3,
  },
  { trackId: 'fan', synthesize: synthesizeFan, sampleRate: 16_000, durationSeconds: 20, seed: 4 },
  {
    trackId: 'forest',
    synthesize: synthesizeForest,
    sampleRate: 22_050,
    durationSeconds: 31,
    seed: 5,
  },
  {
    trackId: 'fireside',
    synthesize: synthesizeFireside,
    sampleRate: 22_050,
    durationSeconds: 25,
    seed: 6,
  },
];
const CHIME = {
  trackId: 'chime',
  synthesize: synthesizeChime,
  sampleRate: 11_025,
  durationSeconds: 4,
  seed: 7,
};
const SILENCE_SAMPLE_RATE = 8000;
const SILENCE_DURATION_SECONDS = 10;

function measureLoop(trackId: string): Record<string, string | number> {
  const track = readTrack(trackId);
  return {
    trackId,
    megabytes: (statSync(getTrackPath(trackId)).size / 1e6).toFixed(2),
    loudnessLufs: measureLoudness(track).toFixed(1),
    peakDbfs: (20 * Math.log10(measurePeak(track))).toFixed(1),
    seamLevelDb: measureSeamLevelDb(track).toFixed(1),
    seamStepRatio: measureSeamStepRatio(track).toFixed(1),
  };
}

for (const { trackId, synthesize, sampleRate, durationSeconds, seed } of [...LOOPS, CHIME]) {
  const signal = synthesize({
    sampleRate,
    durationSeconds,
    getRandom: createRandomGenerator(seed),
  });
  writeTrack(trackId, masterTrack({ signal, sampleRate }));
}
writeTrack('silence', {
  signal: [new Float64Array(SILENCE_SAMPLE_RATE * SILENCE_DURATION_SECONDS)],
  sampleRate: SILENCE_SAMPLE_RATE,
});
console.table(LOOPS.map(({ trackId }) => measureLoop(trackId)));
