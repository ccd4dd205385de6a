import { restoreTimer, type StoredTimer } from '@/logic/relax/timer';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

import type { FocusSession, FocusSessionState } from './focusSession';

type StoredTaskTimer = StoredTimer & Pick<FocusSessionState, 'taskId'>;

const focusTimerValue = defineLocalValue<StoredTaskTimer | null>('focusTimer', null);

/** Returns the timer of the previous launch, paused so that the app never opens with sound. */
export function readTimerState(store: RecordStore): Partial<FocusSessionState> {
  const storedTimer = store.getLocalValue(focusTimerValue);
  const timer = storedTimer && restoreTimer(storedTimer, Date.now());
  return timer ? { timer, taskId: storedTimer.taskId, playbackStatus: 'paused' } : {};
}

/** Returns false for a countdown step, which `restoreTimer` derives from the clock. */
function hasTimerChanged(state: FocusSessionState, previousState: FocusSessionState): boolean {
  if (!state.timer || !previousState.timer) return state.timer !== previousState.timer;
  return (
    state.playbackStatus !== previousState.playbackStatus ||
    state.taskId !== previousState.taskId ||
    state.timer.durationMinutes !== previousState.timer.durationMinutes ||
    state.timer.remainingMs > previousState.timer.remainingMs
  );
}

/** Stores the timer of `session` when it starts, pauses or ends. Returns the unsubscribe function. */
export function persistTimerState(session: FocusSession, store: RecordStore): () => void {
  return session.store.subscribe((state, previousState) => {
    if (!hasTimerChanged(state, previousState)) return;
    const { timer, taskId, playbackStatus } = state;
    const runningSinceMs = playbackStatus === 'playing' ? Date.now() : null;
    store.setLocalValue(focusTimerValue, timer && { ...timer, taskId, runningSinceMs });
  });
}
