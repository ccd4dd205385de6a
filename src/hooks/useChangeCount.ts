import { listChanges } from '@/services/sync/pushBatch';

import { useStoreSelector } from './useRecords';

export function useChangeCount(syncState: 'pending' | 'rejected'): number {
  return useStoreSelector((store) => listChanges(store, syncState).length);
}
