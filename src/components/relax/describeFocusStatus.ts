import { formatCountdown } from '@/logic/countdown';
import { getRemainingSeconds } from '@/logic/relax/timer';
import type { FocusSessionState } from '@/services/relax/focusSession';

/** Returns member-facing status text, or null when the session is idle. */
export function describeFocusStatus({
  playbackStatus,
  playbackError,
  timer,
  finishedMinutes,
}: FocusSessionState): string | null {
  if (playbackError) return 'The sound stopped';
  if (finishedMinutes !== null) return 'Your timer has finished';
  if (playbackStatus === 'stopped') return null;
  if (playbackStatus === 'paused') return 'Paused';
  return timer ? `${formatCountdown(getRemainingSeconds(timer))} left` : 'Playing';
}
