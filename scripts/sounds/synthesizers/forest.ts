import { renderImpact, renderRandomEvents } from '../events';
import { applyReverb, renderFilteredNoise } from '../filters';
import {
  applyGain,
  createRandomEnvelope,
  mixLayers,
  type Signal,
  type SynthesisContext,
} from '../signal';
import { renderBirds } from './birds';

/** Wind, leaves that rustle with each gust, and five birds with reverberation. */
export function synthesizeForest(context: SynthesisContext): Signal {
  const { getRandom } = context;
  const getGust = createRandomEnvelope(context, 0.35);
  const getFlutter = createRandomEnvelope(context, 9);
  const wind = renderFilteredNoise(
    context,
    { type: 'bandPass', frequencyHz: (seconds) => 260 + 320 * getGust(seconds) },
    { type: 'lowPass', frequencyHz: 1400 },
  );
  const leaves = renderRandomEvents(context, 260, () =>
    renderImpact(context, {
      frequencyHz: getRandom(1800, 6500),
      qualityFactor: 1.2,
      decaySeconds: getRandom(0.004, 0.016),
    }),
  );
  const getLeafGain = (seconds: number): number =>
    (0.25 + getGust(seconds) ** 2) * (0.7 + 0.3 * getFlutter(seconds));
  return mixLayers(context, [
    { signal: applyGain(context, wind, (seconds) => 0.8 + getGust(seconds)), levelDb: 0 },
    { signal: applyGain(context, leaves, getLeafGain), levelDb: -5 },
    { signal: applyReverb(context, renderBirds(context), 1.2), levelDb: -1 },
  ]);
}
