import { measureLoudness, type AudioTrack } from './measurements';
import { convertDbToGain, mapChannels } from './signal';

const TARGET_LOUDNESS_LUFS = -24;
// One third of full scale lets any three tracks sum without clipping. The remaining margin covers
// the inter-sample peaks that appear when the phone resamples a track.
const PEAK_LIMIT = 0.28;
const LIMITER_THRESHOLD = 0.2;

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  if (excess <= 0) return sample;
  const kneeWidth = PEAK_LIMIT - LIMITER_THRESHOLD;
  return Math.sign(sample) * (LIMITER_THRESHOLD + kneeWidth * Math.tanh(excess / kneeWidth));
}

/** Normalises `track` to TARGET_LOUDNESS_LUFS and soft-limits its peaks to PEAK_LIMIT. */
export function masterTrack(track: AudioTrack): AudioTrack {
  const gain = convertDbToGain(TARGET_LOUDNESS_LUFS - measureLoudness(track));
  const signal = mapChannels(track.signal, (channel) =>
    channel.map((sample) => limitSample(sample * gain)),
  );
  return { ...track, signal };
}
