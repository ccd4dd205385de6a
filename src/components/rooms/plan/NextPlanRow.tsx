import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useTimeline } from '@/hooks/rooms/useRoomQueries';
import { useRecordStore } from '@/hooks/useRecords';
import { getPhotoPath } from '@/logic/rooms/paths';
import { isRated } from '@/logic/rooms/photos';
import { requestPlan } from '@/services/rooms/roomPhotos';

/** Requests a plan from the room's latest photo. Renders nothing unless that photo is rated. */
export function NextPlanRow({ roomId }: { roomId: string }): ReactNode {
  const store = useRecordStore();
  const latestPhoto = useTimeline(roomId).at(-1);
  if (!latestPhoto || !isRated(latestPhoto)) return null;

  return (
    <ListGroup>
      <ListRow
        icon="list"
        pastel="butter"
        title="Get a new plan"
        caption="Small steps, when you’re ready"
        onPress={() => {
          requestPlan(store, latestPhoto.id);
          router.navigate(getPhotoPath(latestPhoto));
        }}
      />
    </ListGroup>
  );
}
