import { renderEvents, renderImpact, renderRandomEvents, type SoundEvent } from '../events';
import { applyLeakyIntegrator, renderFilteredNoise } from '../filters';
import {
  applyGain,
  createRandomEnvelope,
  mixLayers,
  type Signal,
  type SynthesisContext,
} from '../signal';

const CRACKLE_RATE_HZ = 2.6;

/** Creates up to 7 impacts in quick succession at one stereo position. */
function createCrackle(context: SynthesisContext): SoundEvent[] {
  const { getRandom, durationSeconds } = context;
  const startSeconds = getRandom(0, durationSeconds);
  const pan = getRandom(-0.4, 0.4);
  const frequencyHz = getRandom(1600, 5500);
  return Array.from({ length: Math.round(getRandom(1, 7)) }, (_, index) => ({
    samples: renderImpact(context, {
      frequencyHz: frequencyHz * getRandom(0.8, 1.25),
      qualityFactor: getRandom(0.8, 2.5),
      decaySeconds: getRandom(0.0008, 0.005),
    }),
    startSeconds: startSeconds + index * getRandom(0.015, 0.05),
    gain: getRandom(0.45, 1) * 0.85 ** index,
    pan,
  }));
}

/** Low flickering flames, escaping steam, small ember ticks, crackles, and occasional pops. */
export function synthesizeFireside(context: SynthesisContext): Signal {
  const { getRandom, durationSeconds } = context;
  const getFlicker = createRandomEnvelope(context, 7);
  const getSteam = createRandomEnvelope(context, 1.5);
  const flameNoise = renderFilteredNoise(
    context,
    { type: 'highPass', frequencyHz: 70 },
    { type: 'lowPass', frequencyHz: (seconds) => 380 + 520 * getFlicker(seconds) },
  );
  const flames = applyGain(
    context,
    applyLeakyIntegrator(context, flameNoise, 220),
    (seconds) => 0.65 + 0.35 * getFlicker(seconds),
  );
  const steam = applyGain(
    context,
    renderFilteredNoise(context, { type: 'bandPass', frequencyHz: 4200 }),
    (seconds) => 0.25 + getSteam(seconds) ** 3,
  );
  const embers = renderRandomEvents(context, 45, () =>
    renderImpact(context, {
      frequencyHz: getRandom(2000, 8000),
      qualityFactor: 1,
      decaySeconds: 0.0004,
    }),
  );
  const crackles = Array.from({ length: Math.round(CRACKLE_RATE_HZ * durationSeconds) }).flatMap(
    () => createCrackle(context),
  );
  const pops = renderRandomEvents(context, 0.7, () =>
    renderImpact(context, {
      frequencyHz: getRandom(500, 1300),
      qualityFactor: 4,
      decaySeconds: 0.008,
    }),
  );
  return mixLayers(context, [
    { signal: flames, levelDb: 0 },
    { signal: steam, levelDb: -23 },
    { signal: embers, levelDb: -18 },
    { signal: renderEvents(context, crackles), levelDb: -10 },
    { signal: pops, levelDb: -18 },
  ]);
}
