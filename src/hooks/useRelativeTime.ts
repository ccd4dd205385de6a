import { useSyncExternalStore } from 'react';

import { formatRelativeTime } from '@/logic/relativeTime';
import { subscribeToClock } from '@/services/clock';

import { useProfile } from './useProfile';

/** Returns a label such as "12 min ago", and re-renders when it changes. */
export function useRelativeTime(instant: string): string {
  const { timezone } = useProfile();
  return useSyncExternalStore(subscribeToClock, () =>
    formatRelativeTime(instant, new Date(), timezone),
  );
}
