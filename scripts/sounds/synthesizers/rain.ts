import { renderBubble, renderImpact, renderRandomEvents } from '../events';
import { applyLeakyIntegrator, renderFilteredNoise } from '../filters';
import {
  applyGain,
  createRandomEnvelope,
  mixLayers,
  type Signal,
  type SynthesisContext,
} from '../signal';

/** Distant rainfall, a dense layer of small drops, single near drops, and bubbles in puddles. */
export function synthesizeRain(context: SynthesisContext): Signal {
  const { getRandom } = context;
  const getIntensity = createRandomEnvelope(context, 0.3);
  const distantRain = applyGain(
    context,
    applyLeakyIntegrator(
      context,
      renderFilteredNoise(context, { type: 'highPass', frequencyHz: 180 }),
      1300,
    ),
    (seconds) => 0.8 + 0.2 * getIntensity(seconds),
  );
  const smallDrops = renderRandomEvents(context, 320, () =>
    renderImpact(context, {
      frequencyHz: getRandom(1800, 8000),
      qualityFactor: 1.6,
      decaySeconds: getRandom(0.0003, 0.001),
    }),
  );
  const nearDrops = renderRandomEvents(context, 15, () =>
    renderImpact(context, {
      frequencyHz: getRandom(700, 4200),
      qualityFactor: getRandom(1.5, 6),
      decaySeconds: getRandom(0.002, 0.007),
    }),
  );
  const bubbles = renderRandomEvents(context, 3, () => renderBubble(context, getRandom(900, 2800)));
  return mixLayers(context, [
    { signal: distantRain, levelDb: 0 },
    { signal: smallDrops, levelDb: -5 },
    { signal: nearDrops, levelDb: -5 },
    { signal: bubbles, levelDb: -13 },
  ]);
}
