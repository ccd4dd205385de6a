import type { AudioStandIn } from '../../dev/standIns/audio';

const STATUS_INTERVAL_MS = 250;

/**
 * Mocks the monotonic clock until mocks are restored. The returned function advances it and
 * delivers playback events without running any JS timer, as Android does in the background.
 */
export function mockPlaybackClock(audio: AudioStandIn) {
  let nowMs = Math.ceil(performance.now());
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);

  return function advancePlayback({ minutes = 0, seconds = 0 }) {
    const endMs = nowMs + (minutes * 60 + seconds) * 1000;
    while (nowMs < endMs) {
      nowMs += STATUS_INTERVAL_MS;
      audio.emitStatusUpdates();
    }
  };
}
