import { createFilter } from './filters';
import {
  TWO_PI,
  type Envelope,
  type Signal,
  type SynthesisContext,
  addSamples,
  renderSamples,
  renderStereo,
} from './signal';

/** A short mono sound at a position in time and in the stereo field. */
export interface SoundEvent {
  samples: Float64Array;
  startSeconds: number;
  gain: number;
  /** -1 is the left channel and 1 is the right channel. */
  pan: number;
}

/** Sums `events` with equal-power panning. */
export function renderEvents(context: SynthesisContext, events: SoundEvent[]): Signal {
  const [left, right] = renderStereo(context, () => 0);
  for (const { samples, startSeconds, gain, pan } of events) {
    const startIndex = Math.round(startSeconds * context.sampleRate);
    const panAngle = ((pan + 1) * Math.PI) / 4;
    addSamples(left, samples, { startIndex, gain: gain * Math.cos(panAngle) });
    addSamples(right, samples, { startIndex, gain: gain * Math.sin(panAngle) });
  }
  return [left, right];
}

/** Renders `rateHz` events a second, each with a random time, pan and gain. */
export function renderRandomEvents(
  context: SynthesisContext,
  rateHz: number,
  renderEvent: () => Float64Array,
): Signal {
  const { durationSeconds, getRandom } = context;
  const events = Array.from({ length: Math.round(rateHz * durationSeconds) }, () => ({
    samples: renderEvent(),
    startSeconds: getRandom(0, durationSeconds),
    gain: getRandom(0.4, 1) ** 2,
    pan: getRandom(-0.8, 0.8),
  }));
  return renderEvents(context, events);
}

interface ImpactOptions {
  frequencyHz: number;
  qualityFactor: number;
  decaySeconds: number;
}

/** Renders a decaying noise burst through a resonator, normalised to a peak of 1. */
export function renderImpact(
  context: SynthesisContext,
  { decaySeconds, ...resonance }: ImpactOptions,
): Float64Array {
  const resonanceSeconds = resonance.qualityFactor / (Math.PI * resonance.frequencyHz);
  const samples = renderSamples(
    context,
    7 * (decaySeconds + resonanceSeconds),
    (seconds) => context.getRandom(-1, 1) * Math.exp(-seconds / decaySeconds),
  ).map(createFilter(context.sampleRate, { type: 'bandPass', ...resonance }));
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample / peak);
}

interface ToneOptions {
  durationSeconds: number;
  getFrequencyHz: Envelope;
  getGain: Envelope;
}

/** Renders a sine sweep with a weak second harmonic. */
export function renderTone(
  context: SynthesisContext,
  { durationSeconds, getFrequencyHz, getGain }: ToneOptions,
): Float64Array {
  let phase = 0;
  return renderSamples(context, durationSeconds, (seconds) => {
    phase += (TWO_PI * getFrequencyHz(seconds)) / context.sampleRate;
    return (Math.sin(phase) + 0.05 * Math.sin(2 * phase)) * getGain(seconds);
  });
}

/** Renders an air bubble in water: a damped tone whose frequency rises as it nears the surface. */
export function renderBubble(context: SynthesisContext, frequencyHz: number): Float64Array {
  const decaySeconds = 14 / frequencyHz;
  return renderTone(context, {
    durationSeconds: 6 * decaySeconds,
    getFrequencyHz: (seconds) => frequencyHz * (1 + (0.1 * seconds) / decaySeconds),
    getGain: (seconds) => Math.exp(-seconds / decaySeconds),
  });
}
