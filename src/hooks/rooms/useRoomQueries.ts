import { useStoreSelector } from '@/hooks/useRecords';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import type { RoomPhoto } from '@/logic/rooms/photos';
import type { PlanProgress } from '@/logic/rooms/plans';
import { getPlanProgress, getTimeline } from '@/services/rooms/roomQueries';

export function useTimeline(roomId: string): readonly RoomPhoto[] {
  return useStoreSelector((store) => getTimeline(store, roomId));
}

export function usePlanProgress(roomId: string): PlanProgress | undefined {
  return useStoreQuery(getPlanProgress, roomId);
}
