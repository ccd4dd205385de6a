import { renderBubble, renderRandomEvents } from '../events';
import { applyLeakyIntegrator, renderFilteredNoise } from '../filters';
import {
  applyGain,
  createRandomEnvelope,
  mixLayers,
  type Envelope,
  type Signal,
  type SynthesisContext,
} from '../signal';

/** `position` is the fraction of the loop at which a wave breaks. The spacing is deliberately uneven. */
const WAVES = [
  { position: 0.07, height: 0.95 },
  { position: 0.33, height: 0.75 },
  { position: 0.56, height: 1 },
  { position: 0.84, height: 0.8 },
];

function createSwellEnvelope(
  { durationSeconds }: SynthesisContext,
  shape: { delaySeconds: number; attackSeconds: number; decaySeconds: number },
): Envelope {
  return (seconds) =>
    WAVES.reduce((sum, { position, height }) => {
      const peakSeconds = position * durationSeconds + shape.delaySeconds;
      const secondsAfterPeak = (seconds - peakSeconds + durationSeconds) % durationSeconds;
      const secondsBeforePeak = durationSeconds - secondsAfterPeak;
      const attack = Math.exp(-((secondsBeforePeak / shape.attackSeconds) ** 2));
      const decay = Math.exp(-((secondsAfterPeak / shape.decaySeconds) ** 1.5));
      return sum + height * Math.max(attack, decay);
    }, 0);
}

/** Distant surf, four waves that brighten as they break, and the foam that follows each one. */
export function synthesizeWaves(context: SynthesisContext): Signal {
  const getSwell = createSwellEnvelope(context, {
    delaySeconds: 0,
    attackSeconds: 1.6,
    decaySeconds: 2.6,
  });
  const getFoam = createSwellEnvelope(context, {
    delaySeconds: 1.4,
    attackSeconds: 1.1,
    decaySeconds: 3,
  });
  const getTurbulence = createRandomEnvelope(context, 6);
  const distantSurf = renderFilteredNoise(
    context,
    { type: 'highPass', frequencyHz: 60 },
    { type: 'lowPass', frequencyHz: 420 },
  );
  const breakerNoise = renderFilteredNoise(
    context,
    { type: 'highPass', frequencyHz: 90 },
    { type: 'lowPass', frequencyHz: (seconds) => 350 + 3000 * getSwell(seconds) ** 2 },
  );
  const breakers = applyGain(
    context,
    applyLeakyIntegrator(context, breakerNoise, 800),
    (seconds) => getSwell(seconds) * (0.82 + 0.18 * getTurbulence(seconds)),
  );
  const foam = renderFilteredNoise(context, {
    type: 'bandPass',
    frequencyHz: 2600,
    qualityFactor: 0.5,
  });
  const bubbles = renderRandomEvents(context, 220, () =>
    renderBubble(context, context.getRandom(900, 2500)),
  );
  return mixLayers(context, [
    { signal: breakers, levelDb: 0 },
    { signal: distantSurf, levelDb: -8 },
    { signal: applyGain(context, foam, getFoam), levelDb: -8 },
    { signal: applyGain(context, bubbles, getFoam), levelDb: -18 },
  ]);
}
