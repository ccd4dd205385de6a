import type { Progress } from '@/logic/progress';
import { getProgress } from '@/services/xpAwards';

import { useStoreSelector } from './useRecords';
import { useToday } from './useToday';

export function useProgress(): Progress {
  const today = useToday();
  return useStoreSelector((store) => getProgress(store, today));
}
