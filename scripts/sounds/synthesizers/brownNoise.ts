import { applyLeakyIntegrator, renderFilteredNoise } from '../filters';
import type { Signal, SynthesisContext } from '../signal';

/** Noise that falls by 6 dB per octave above 90 Hz. Content below 35 Hz would only use headroom. */
export function synthesizeBrownNoise(context: SynthesisContext): Signal {
  const noise = renderFilteredNoise(context, { type: 'highPass', frequencyHz: 35 });
  return applyLeakyIntegrator(context, noise, 90);
}
