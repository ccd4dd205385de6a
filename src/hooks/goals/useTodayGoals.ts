import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import type { Goal } from '@/logic/goals/goals';
import { listGoalsForDate } from '@/services/goals/goalQueries';

export function useTodayGoals(): Goal[] {
  return useStoreQuery(listGoalsForDate, useToday());
}
