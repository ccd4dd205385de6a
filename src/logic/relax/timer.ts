import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { clampValue } from '@/logic/numbers';

export interface FocusTimer {
  durationMinutes: number;
  remainingMs: number;
}

export interface StoredTimer extends FocusTimer {
  /** The wall-clock time from which `remainingMs` counts down; null while paused. */
  runningSinceMs: number | null;
}

export const MIN_TIMER_MINUTES = 5;
export const MAX_TIMER_MINUTES = 90;

/** Creates a timer of `minutes`, clamped to the supported range. */
export function createFocusTimer(minutes: number): FocusTimer {
  const durationMinutes = clampValue(minutes, MIN_TIMER_MINUTES, MAX_TIMER_MINUTES);
  return { durationMinutes, remainingMs: minutesToMilliseconds(durationMinutes) };
}

/** Returns the timer at `nowMs`, or null if it has expired. */
export function restoreTimer(
  { durationMinutes, remainingMs, runningSinceMs }: StoredTimer,
  nowMs: number,
): FocusTimer | null {
  // The wall clock may have been set back.
  const elapsedMs = Math.max(0, nowMs - (runningSinceMs ?? nowMs));
  return elapsedMs < remainingMs ? { durationMinutes, remainingMs: remainingMs - elapsedMs } : null;
}

/** Rounds up, so that 0 is shown only when the timer has finished. */
export function getRemainingSeconds(timer: FocusTimer): number {
  return Math.ceil(timer.remainingMs / 1000);
}
