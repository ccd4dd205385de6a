import { useStoreSelector } from '@/hooks/useRecords';
import { listChanges } from '@/services/sync/pushBatch';

export function useChangeCount(syncState: 'pending' | 'rejected'): number {
  return useStoreSelector((store) => listChanges(store, syncState).length);
}
