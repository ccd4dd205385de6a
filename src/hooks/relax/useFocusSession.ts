import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { createFocusTimer, getRemainingSeconds } from '@/logic/relax/timer';
import type { FocusSession, FocusSessionState } from '@/services/relax/focusSession';

export const FocusSessionContext = createContext<FocusSession | null>(null);

/** Returns the session for use in event handlers. It does not subscribe to changes. */
export function useFocusSession(): FocusSession {
  return useRequiredContext(FocusSessionContext, 'RelaxProvider');
}

/** Subscribes to the result of `select`, compared shallowly. */
export function useFocusState<Value>(select: (state: FocusSessionState) => Value): Value {
  return useStore(useFocusSession().store, useShallow(select));
}

export function usePlaybackFlags(): { isPlaying: boolean; hasTimer: boolean } {
  return useFocusState(({ playbackStatus, timer }) => ({
    isPlaying: playbackStatus === 'playing',
    hasTimer: timer !== null,
  }));
}

/** Returns the started timer, or else the one that would start. It changes once a second. */
export function useCountdown(): { durationMinutes: number; remainingSeconds: number } {
  return useFocusState((state) => {
    const timer = state.timer ?? createFocusTimer(state.timerMinutes);
    return { durationMinutes: timer.durationMinutes, remainingSeconds: getRemainingSeconds(timer) };
  });
}
