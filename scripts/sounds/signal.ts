// Every operation treats a buffer as one period of an infinite signal. The last sample therefore
// leads into the first like any other pair of samples, and a loop needs no cross-fade.
import type { RandomGenerator } from './random';

export interface SynthesisContext {
  sampleRate: number;
  durationSeconds: number;
  getRandom: RandomGenerator;
}

export type Signal = [left: Float64Array, right: Float64Array];

/** A value as a function of time in seconds. */
export type Envelope = (seconds: number) => number;

export interface Layer {
  signal: Signal;
  /** RMS level relative to the other layers of the same mix. */
  levelDb: number;
}

export const TWO_PI = 2 * Math.PI;

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function getPeriodicValue(values: ArrayLike<number>, index: number): number {
  return values[index % values.length] ?? 0;
}

/** Adds `samples` to `target` in place. Samples that pass the end continue at the start. */
export function addSamples(
  target: Float64Array,
  samples: Float64Array,
  { startIndex = 0, gain }: { startIndex?: number; gain: number },
): void {
  samples.forEach((sample, offset) => {
    const index = (startIndex + offset) % target.length;
    target[index] = getPeriodicValue(target, index) + sample * gain;
  });
}

export function mapChannels(
  [left, right]: Signal,
  transform: (channel: Float64Array) => Float64Array,
): Signal {
  return [transform(left), transform(right)];
}

export function calculateMeanSquare(samples: Float64Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
}

/** Returns the sum of the mean squares of all channels. */
export function calculatePower(signal: Signal): number {
  return signal.reduce((sum, channel) => sum + calculateMeanSquare(channel), 0);
}

export function renderSamples(
  { sampleRate }: SynthesisContext,
  durationSeconds: number,
  getSample: Envelope,
): Float64Array {
  const samples = new Float64Array(Math.round(durationSeconds * sampleRate));
  return samples.map((_, index) => getSample(index / sampleRate));
}

export function renderStereo(context: SynthesisContext, getSample: Envelope): Signal {
  const renderChannel = (): Float64Array =>
    renderSamples(context, context.durationSeconds, getSample);
  return [renderChannel(), renderChannel()];
}

/** Renders white noise whose two channels are uncorrelated. */
export function renderNoise(context: SynthesisContext): Signal {
  return renderStereo(context, () => context.getRandom(-1, 1));
}

/** Creates a smooth periodic envelope in [0, 1] that takes a new random value `rateHz` times a second. */
export function createRandomEnvelope(context: SynthesisContext, rateHz: number): Envelope {
  const pointCount = Math.round(rateHz * context.durationSeconds);
  // Starting at the mean keeps the loop boundary out of a peak or a trough.
  const points = [0.5, ...Array.from({ length: pointCount - 1 }, () => context.getRandom(0, 1))];
  return (seconds) => {
    const position = (seconds / context.durationSeconds) * pointCount;
    const index = Math.floor(position);
    const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
    return (
      getPeriodicValue(points, index) * (1 - weight) + getPeriodicValue(points, index + 1) * weight
    );
  };
}

export function applyGain(context: SynthesisContext, signal: Signal, getGain: Envelope): Signal {
  return mapChannels(signal, (channel) =>
    channel.map((sample, index) => sample * getGain(index / context.sampleRate)),
  );
}

export function mixLayers(context: SynthesisContext, layers: Layer[]): Signal {
  const [left, right] = renderStereo(context, () => 0);
  for (const { signal, levelDb } of layers) {
    const gain = convertDbToGain(levelDb) / Math.sqrt(calculatePower(signal));
    addSamples(left, signal[0], { gain });
    addSamples(right, signal[1], { gain });
  }
  return [left, right];
}
