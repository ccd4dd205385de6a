import { useSyncExternalStore } from 'react';

import { getLocalDate, type LocalDate } from '@/logic/dates';
import { subscribeToClock } from '@/services/clock';

import { useProfile } from './useProfile';

/** Returns the current date in the profile's time zone, and re-renders at its midnight. */
export function useToday(): LocalDate {
  const { timezone } = useProfile();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date(), timezone));
}
