import { createFilter, processPeriodic, type SampleProcessor } from './filters';
import {
  type Signal,
  calculateMeanSquare,
  calculatePower,
  convertDbToGain,
  getPeriodicValue,
  mapChannels,
} from './signal';

export interface AudioTrack {
  signal: Signal;
  sampleRate: number;
}

const LEVEL_WINDOW_SECONDS = 0.05;

/** Creates the K-weighting filter of ITU-R BS.1770: a 4 dB high shelf, then a 38 Hz high-pass. */
function createKWeightingFilter(sampleRate: number): SampleProcessor {
  const shelfHz = 1682;
  const shelfGain = convertDbToGain(4);
  const transitionGain = Math.sqrt(2 * shelfGain);
  const filterLow = createFilter(sampleRate, { type: 'lowPass', frequencyHz: shelfHz });
  const filterBand = createFilter(sampleRate, { type: 'bandPass', frequencyHz: shelfHz });
  const filterHigh = createFilter(sampleRate, { type: 'highPass', frequencyHz: shelfHz });
  const removeBass = createFilter(sampleRate, {
    type: 'highPass',
    frequencyHz: 38.1,
    qualityFactor: 0.5,
  });
  return (sample, index) =>
    removeBass(
      filterLow(sample, index) +
        transitionGain * filterBand(sample, index) +
        shelfGain * filterHigh(sample, index),
      index,
    );
}

/** Returns ungated K-weighted loudness in LUFS. */
export function measureLoudness({ signal, sampleRate }: AudioTrack): number {
  const weightedSignal = processPeriodic(signal, () => createKWeightingFilter(sampleRate));
  return -0.691 + 10 * Math.log10(calculatePower(weightedSignal));
}

/** Returns the largest absolute sample value, where 1 is full scale. */
export function measurePeak({ signal }: AudioTrack): number {
  return Math.max(
    ...signal.map((channel) =>
      channel.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    ),
  );
}

/** Returns `durationSeconds` of the track joined to itself, centred on the join. */
function sliceAroundSeam({ signal, sampleRate }: AudioTrack, durationSeconds: number): Signal {
  const halfLength = Math.round((durationSeconds * sampleRate) / 2);
  return mapChannels(signal, (channel) =>
    Float64Array.from([...channel.subarray(-halfLength), ...channel.subarray(0, halfLength)]),
  );
}

/** Returns the level of the 50 ms at the join relative to the second around it. A gap or fade is negative. */
export function measureSeamLevelDb(track: AudioTrack): number {
  const seamPower = calculatePower(sliceAroundSeam(track, LEVEL_WINDOW_SECONDS));
  return 10 * Math.log10(seamPower / calculatePower(sliceAroundSeam(track, 1)));
}

/**
 * Returns the difference between the last and the first sample, as a multiple of the RMS difference
 * between neighbouring samples near the join. Continuous noise stays below about 3.
 */
export function measureSeamStepRatio(track: AudioTrack): number {
  const ratios = sliceAroundSeam(track, LEVEL_WINDOW_SECONDS).map((samples) => {
    const steps = samples
      .subarray(1)
      .map((sample, index) => sample - getPeriodicValue(samples, index));
    return (
      Math.abs(getPeriodicValue(steps, samples.length / 2 - 1)) /
      Math.sqrt(calculateMeanSquare(steps))
    );
  });
  return Math.max(...ratios);
}
