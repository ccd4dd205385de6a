import { renderEvents, renderTone, type SoundEvent } from '../events';
import { TWO_PI, type Signal, type SynthesisContext } from '../signal';

interface Note {
  startHz: number;
  endHz: number;
  durationSeconds: number;
  gapSeconds: number;
  /** Frequency deviation as a fraction of the current frequency. */
  vibratoDepth?: number;
}

const VIBRATO_HZ = 42;

/** Varied, slow, low whistles, like a blackbird. */
function createWarble({ getRandom }: SynthesisContext): Note[] {
  return Array.from({ length: Math.round(getRandom(5, 8)) }, (_, index) => {
    const startHz = getRandom(1700, 2700) + index * 70;
    return {
      startHz,
      endHz: startHz * getRandom(0.78, 1.3),
      durationSeconds: getRandom(0.09, 0.26),
      gapSeconds: getRandom(0.02, 0.09),
      vibratoDepth: index % 3 === 2 ? 0.06 : 0.004,
    };
  });
}

/** A repeated pair of a high and a low note, like a great tit. */
function createTwoNoteCall({ getRandom }: SynthesisContext): Note[] {
  const baseHz = getRandom(3200, 3500);
  return Array.from({ length: Math.round(getRandom(3, 5)) }).flatMap(() => [
    { startHz: baseHz * 1.42, endHz: baseHz * 1.3, durationSeconds: 0.09, gapSeconds: 0.04 },
    {
      startHz: baseHz,
      endHz: baseHz * 0.96,
      durationSeconds: 0.13,
      gapSeconds: getRandom(0.1, 0.13),
    },
  ]);
}

/** Fast downward sweeps that fall in pitch, like a chaffinch. */
function createTrill({ getRandom }: SynthesisContext): Note[] {
  const firstHz = getRandom(4700, 5200);
  return Array.from({ length: Math.round(getRandom(13, 18)) }, (_, index) => ({
    startHz: firstHz - index * 70,
    endHz: (firstHz - index * 70) * 0.68,
    durationSeconds: 0.05,
    gapSeconds: 0.045 - index * 0.0012,
  }));
}

/** Five soft low notes, like a wood pigeon. */
function createCoo(): Note[] {
  return [0.24, 0.5, 0.36, 0.2, 0.26].map((durationSeconds, index) => ({
    startHz: index === 1 ? 520 : 480,
    endHz: 440,
    durationSeconds,
    gapSeconds: index === 2 ? 0.3 : 0.08,
    vibratoDepth: 0.015,
  }));
}

/** `positions` are the fractions of the loop at which a bird starts a phrase. */
const BIRDS = [
  { createPhrase: createWarble, pan: -0.45, gain: 1, positions: [0.02, 0.27, 0.55, 0.79] },
  { createPhrase: createWarble, pan: 0.7, gain: 0.3, positions: [0.19, 0.47, 0.71, 0.95] },
  { createPhrase: createTwoNoteCall, pan: 0.5, gain: 0.5, positions: [0.11, 0.63] },
  { createPhrase: createTrill, pan: 0.1, gain: 0.45, positions: [0.37, 0.88] },
  { createPhrase: createCoo, pan: -0.7, gain: 0.5, positions: [0.42] },
];

function renderNote(context: SynthesisContext, note: Note): Float64Array {
  const { startHz, endHz, durationSeconds, vibratoDepth = 0 } = note;
  const getHalfSine = (seconds: number): number => Math.sin((Math.PI * seconds) / durationSeconds);
  return renderTone(context, {
    durationSeconds,
    getFrequencyHz: (seconds) =>
      (startHz + ((endHz - startHz) * seconds) / durationSeconds) *
      (1 + 0.05 * getHalfSine(seconds) + vibratoDepth * Math.sin(TWO_PI * VIBRATO_HZ * seconds)),
    getGain: (seconds) => getHalfSine(seconds) ** 1.4,
  });
}

export function renderBirds(context: SynthesisContext): Signal {
  const events: SoundEvent[] = [];
  for (const { createPhrase, pan, gain, positions } of BIRDS) {
    for (const position of positions) {
      let startSeconds = position * context.durationSeconds;
      for (const note of createPhrase(context)) {
        const samples = renderNote(context, note);
        events.push({ samples, startSeconds, pan, gain: gain * context.getRandom(0.7, 1) });
        startSeconds += note.durationSeconds + note.gapSeconds;
      }
    }
  }
  return renderEvents(context, events);
}
