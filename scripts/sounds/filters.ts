import {
  TWO_PI,
  type Envelope,
  type Signal,
  type SynthesisContext,
  addSamples,
  mapChannels,
  renderNoise,
} from './signal';

/** A stateful filter that is called once per sample, in order. */
export type SampleProcessor = (sample: number, index: number) => number;

export interface FilterOptions {
  type: 'lowPass' | 'bandPass' | 'highPass';
  frequencyHz: number | Envelope;
  qualityFactor?: number;
}

/** Filters each channel twice and keeps the second pass, so the filter state is continuous at the loop boundary. */
export function processPeriodic(signal: Signal, createProcessor: () => SampleProcessor): Signal {
  return mapChannels(signal, (channel) => {
    const processSample = createProcessor();
    channel.forEach(processSample);
    return channel.map(processSample);
  });
}

/** Creates a second-order state-variable filter, which stays stable while `frequencyHz` varies. */
export function createFilter(
  sampleRate: number,
  { type, frequencyHz, qualityFactor = Math.SQRT1_2 }: FilterOptions,
): SampleProcessor {
  const damping = 1 / qualityFactor;
  const calculateGain = (cutoffHz: number): number => Math.tan((Math.PI * cutoffHz) / sampleRate);
  let gain = typeof frequencyHz === 'number' ? calculateGain(frequencyHz) : 0;
  let bandState = 0;
  let lowState = 0;
  return (sample, index) => {
    if (typeof frequencyHz === 'function') {
      gain = calculateGain(frequencyHz(index / sampleRate));
    }
    const highPass =
      (sample - (damping + gain) * bandState - lowState) / (1 + gain * (damping + gain));
    const bandPass = gain * highPass + bandState;
    const lowPass = gain * bandPass + lowState;
    bandState = gain * highPass + bandPass;
    lowState = gain * bandPass + lowPass;
    if (type === 'lowPass') return lowPass;
    return type === 'bandPass' ? bandPass : highPass;
  };
}

/** Renders stereo white noise through `filters` in series. */
export function renderFilteredNoise(
  context: SynthesisContext,
  ...filters: FilterOptions[]
): Signal {
  return filters.reduce(
    (signal, options) => processPeriodic(signal, () => createFilter(context.sampleRate, options)),
    renderNoise(context),
  );
}

/** Attenuates `signal` by 6 dB per octave above `cutoffHz`. */
export function applyLeakyIntegrator(
  { sampleRate }: SynthesisContext,
  signal: Signal,
  cutoffHz: number,
): Signal {
  const feedback = Math.exp((-TWO_PI * cutoffHz) / sampleRate);
  return processPeriodic(signal, () => {
    let sum = 0;
    return (sample) => {
      sum = sum * feedback + sample;
      return sum;
    };
  });
}

const REFLECTION_COUNT = 120;
const REFLECTION_GAIN = 0.16;

/** Adds randomly delayed reflections that decay by about 40 dB over `decaySeconds`. */
export function applyReverb(
  { sampleRate, getRandom }: SynthesisContext,
  signal: Signal,
  decaySeconds: number,
): Signal {
  return mapChannels(signal, (channel) => {
    const output = channel.slice();
    for (let reflectionIndex = 0; reflectionIndex < REFLECTION_COUNT; reflectionIndex += 1) {
      const delayFraction = getRandom(0.02, 1);
      const delaySamples = Math.round(delayFraction * decaySeconds * sampleRate);
      const gain = Math.sign(getRandom(-1, 1)) * REFLECTION_GAIN * 0.01 ** delayFraction;
      addSamples(output, channel, { startIndex: delaySamples, gain });
    }
    return output;
  });
}
