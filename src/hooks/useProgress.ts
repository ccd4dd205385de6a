import { useMemo } from 'react';

import { calculateProgress, type Progress } from '@/logic/progress';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

export function useProgress(): Progress {
  const awards = useRecords('xpAward');
  const today = useToday();
  return useMemo(() => calculateProgress(awards, today), [awards, today]);
}
