import type { Tip } from '@/data/tips/tips';
import { useStoreSelector } from '@/hooks/useRecords';

export function useReadTipCount(tips: readonly Tip[]): number {
  return useStoreSelector(
    (store) => tips.filter(({ id }) => store.getRecord('tipRead', id)).length,
  );
}
