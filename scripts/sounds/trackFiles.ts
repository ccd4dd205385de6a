import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import type { AudioTrack } from './measurements';
import { mapChannels, type Signal } from './signal';

export const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const FULL_SCALE = 32_767;

export function getTrackPath(trackId: string): string {
  return path.join(SOUND_DIRECTORY, `${trackId}.wav`);
}

/** Writes a mono or stereo `signal` as 16-bit PCM. */
export function writeTrack(
  trackId: string,
  { signal, sampleRate }: { signal: Float64Array[]; sampleRate: number },
): void {
  const file = new WaveFile();
  const channels = signal.map((channel) =>
    channel.map((sample) => Math.round(sample * FULL_SCALE)),
  );
  file.fromScratch(signal.length, sampleRate, '16', channels);
  writeFileSync(getTrackPath(trackId), file.toBuffer());
}

/** Reads a 16-bit stereo file. */
export function readTrack(trackId: string): AudioTrack {
  const file = new WaveFile(readFileSync(getTrackPath(trackId)));
  // wavefile types `fmt` as `object`, and omits the per-channel return type of `getSamples`.
  const { sampleRate } = file.fmt as { sampleRate: number };
  const channels = file.getSamples() as unknown as Signal;
  return {
    sampleRate,
    signal: mapChannels(channels, (channel) => channel.map((sample) => sample / FULL_SCALE)),
  };
}
