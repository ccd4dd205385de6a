import { renderEvents, renderTone } from '../events';
import type { Signal, SynthesisContext } from '../signal';

const NOTE_FREQUENCIES_HZ = [523.25, 659.26, 783.99];
const NOTE_INTERVAL_SECONDS = 0.28;

/** A rising C major arpeggio that has decayed after 3 seconds. */
export function synthesizeChime(context: SynthesisContext): Signal {
  const notes = NOTE_FREQUENCIES_HZ.map((frequencyHz, index) => ({
    samples: renderTone(context, {
      durationSeconds: 3,
      getFrequencyHz: () => frequencyHz,
      getGain: (seconds) => Math.min(1, seconds / 0.012) * Math.exp(-seconds / 0.42),
    }),
    startSeconds: index * NOTE_INTERVAL_SECONDS,
    gain: 1,
    pan: 0,
  }));
  return renderEvents(context, notes);
}
