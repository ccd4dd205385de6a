import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRecordStore, useStoreSelector } from '@/hooks/useRecords';
import type { CompletedIds } from '@/logic/learn/moduleProgress';
import { grantModuleBonuses, listCompletedIds } from '@/services/learn/exercises';

export function useCompletedIds(): CompletedIds {
  const store = useRecordStore();
  const completedIds = useStoreSelector(useShallow(listCompletedIds));

  // Sync can merge exercises from two devices into a complete module that neither one awarded.
  useEffect(() => {
    grantModuleBonuses(store);
  }, [store, completedIds]);

  return completedIds;
}
