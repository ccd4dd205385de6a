import { hasDraft } from '@/storage/drafts';

import { useStoreSelector } from './useRecords';

/** Re-renders when the draft is created or removed, and not on each change to it. */
export function useHasDraft(draftKey: string): boolean {
  return useStoreSelector((store) => hasDraft(store, draftKey));
}
