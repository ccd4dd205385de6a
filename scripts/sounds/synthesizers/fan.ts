import { applyLeakyIntegrator, renderFilteredNoise } from '../filters';
import {
  applyGain,
  mixLayers,
  renderStereo,
  TWO_PI,
  type Signal,
  type SynthesisContext,
} from '../signal';

// An integer frequency completes a whole number of cycles in a loop of whole seconds.
const ROTATION_HZ = 19;
const BLADE_COUNT = 5;
const BLADE_PASS_HZ = ROTATION_HZ * BLADE_COUNT;
const HARMONIC_GAINS = [1, 0.8, 0.5, 0.36, 0.2, 0.14, 0.08, 0.05];

/** A hum at the blade-pass frequency, air noise modulated by the blades, and a housing resonance. */
export function synthesizeFan(context: SynthesisContext): Signal {
  const harmonics = HARMONIC_GAINS.map((gain, index) => ({
    gain,
    frequencyHz: BLADE_PASS_HZ * (index + 1),
    phase: context.getRandom(0, TWO_PI),
  }));
  const hum = renderStereo(context, (seconds) =>
    harmonics.reduce(
      (sum, { gain, frequencyHz, phase }) =>
        sum + gain * Math.sin(TWO_PI * frequencyHz * seconds + phase),
      0,
    ),
  );
  const airNoise = renderFilteredNoise(
    context,
    { type: 'highPass', frequencyHz: 140 },
    { type: 'lowPass', frequencyHz: 3200 },
  );
  const housing = renderFilteredNoise(context, {
    type: 'bandPass',
    frequencyHz: 1150,
    qualityFactor: 7,
  });
  const airflow = applyGain(
    context,
    mixLayers(context, [
      { signal: applyLeakyIntegrator(context, airNoise, 600), levelDb: 0 },
      { signal: housing, levelDb: -11 },
    ]),
    (seconds) =>
      1 +
      0.14 * Math.sin(TWO_PI * ROTATION_HZ * seconds) +
      0.3 * Math.sin(TWO_PI * BLADE_PASS_HZ * seconds),
  );
  return mixLayers(context, [
    { signal: airflow, levelDb: 0 },
    { signal: hum, levelDb: -2 },
  ]);
}
