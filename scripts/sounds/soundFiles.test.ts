import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { SOUND_IDS } from '@/data/sounds';
import { MAX_MIX_SOUND_COUNT } from '@/logic/relax/mix';

import {
  measureLoudness,
  measurePeak,
  measureSeamLevelDb,
  measureSeamStepRatio,
} from './measurements';
import { readTrack, SOUND_DIRECTORY } from './trackFiles';

const MAX_SEAM_LEVEL_CHANGE_DB = 2;
const MAX_SEAM_STEP_RATIO = 3;

describe.each(SOUND_IDS)('%s.wav', (soundId) => {
  const track = readTrack(soundId);

  it('is at least 20 seconds long', () => {
    expect(track.signal[0].length / track.sampleRate).toBeGreaterThanOrEqual(20);
  });

  it('is within 0.5 LU of -24 LUFS', () => {
    expect(measureLoudness(track)).toBeCloseTo(-24, 0);
  });

  it('leaves headroom for a full mix at full volume', () => {
    expect(measurePeak(track) * MAX_MIX_SOUND_COUNT).toBeLessThan(1);
  });

  it('regression case 13: has no silence or dip when joined to itself', () => {
    expect(Math.abs(measureSeamLevelDb(track))).toBeLessThan(MAX_SEAM_LEVEL_CHANGE_DB);
  });

  it('regression case 13: has no click when joined to itself', () => {
    expect(measureSeamStepRatio(track)).toBeLessThan(MAX_SEAM_STEP_RATIO);
  });
});

it('keeps all sound files within 12 MB', () => {
  const totalByteCount = readdirSync(SOUND_DIRECTORY)
    .map((fileName) => statSync(path.join(SOUND_DIRECTORY, fileName)).size)
    .reduce((sum, byteCount) => sum + byteCount);

  expect(totalByteCount).toBeLessThanOrEqual(12_000_000);
});

describe('seam measurements', () => {
  it('detects 25 ms of silence at the end of a loop', () => {
    const track = readTrack('fan');
    track.signal.forEach((channel) => channel.fill(0, -0.025 * track.sampleRate));

    expect(measureSeamLevelDb(track)).toBeLessThan(-MAX_SEAM_LEVEL_CHANGE_DB);
  });

  it('detects a tone that is cut in mid-cycle', () => {
    const samples = Float64Array.from({ length: 8020 }, (_, index) =>
      Math.sin((index * Math.PI) / 40),
    );

    const stepRatio = measureSeamStepRatio({ signal: [samples, samples], sampleRate: 8000 });

    expect(stepRatio).toBeGreaterThan(MAX_SEAM_STEP_RATIO);
  });
});
