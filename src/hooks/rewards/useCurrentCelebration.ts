import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLocalValue } from '@/hooks/useLocalValue';
import { useAccountStatus } from '@/hooks/useProfile';
import { useRecordStore } from '@/hooks/useRecords';
import type { Celebration } from '@/logic/rewards/celebrations';
import { celebrationQueueValue, grantRewards } from '@/services/rewards/celebrations';

/** Grants rewards whenever their inputs change, and returns the oldest queued celebration. */
export function useCurrentCelebration(): Celebration | undefined {
  const store = useRecordStore();
  const collections = useStore(store.state, (data) => data.collections);
  const { authoredReplyCount } = useAccountStatus();

  // An effect runs after a whole sync merge; a store listener would run between its record types.
  useEffect(() => grantRewards(store), [store, collections, authoredReplyCount]);

  return useLocalValue(celebrationQueueValue)[0];
}
