import { useSyncExternalStore } from 'react';

import { useProfile } from '@/hooks/useProfile';
import { subscribeToClock } from '@/hooks/useToday';
import { formatRelativeTime } from '@/logic/community/relativeTime';

/** Returns a label such as "12 min ago", and re-renders when it changes. */
export function useRelativeTime(instant: string): string {
  const { timezone } = useProfile();
  return useSyncExternalStore(subscribeToClock, () =>
    formatRelativeTime(instant, new Date(), timezone),
  );
}
