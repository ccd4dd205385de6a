import { createFocusSession } from '@/services/relax/focusSession';

import { createAudioStandIn } from '../../dev/standIns/audio';
import { mockPlaybackClock } from './playbackClock';

/** Resolves after the session has enabled background playback and started its players. */
export function flushPromises() {
  return new Promise((resolve) => process.nextTick(resolve));
}

/** Creates a session that plays `soundIds` at 0.7, with a running timer unless `timerMinutes` is 0. */
export async function startFocusSession({ soundIds = ['rain', 'forest'], timerMinutes = 5 } = {}) {
  const audio = createAudioStandIn();
  const advancePlayback = mockPlaybackClock(audio);
  const session = createFocusSession(audio);
  soundIds.forEach(session.toggleSound);
  if (timerMinutes > 0) {
    session.startTimer(timerMinutes);
  }
  await flushPromises();
  return { audio, session, advancePlayback, getState: session.store.getState };
}
