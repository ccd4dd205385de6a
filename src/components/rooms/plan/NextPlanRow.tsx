import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useRecordStore } from '@/hooks/useRecords';
import { getAnalysePath, getPhotoPath } from '@/logic/rooms/paths';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { requestPlan } from '@/services/rooms/roomPhotos';

/** Leads to a new plan for a room that has no active one. An after photo cannot be its source. */
export function NextPlanRow({ photo }: { photo: RoomPhoto }): ReactElement {
  const store = useRecordStore();
  const needsNewPhoto = photo.kind === 'after';

  function startNextPlan(): void {
    if (needsNewPhoto) {
      router.push(getAnalysePath(photo.roomId));
    } else {
      requestPlan(store, photo.id);
      router.push(getPhotoPath(photo));
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="list"
        pastel="butter"
        title="Get a new plan"
        caption={
          needsNewPhoto
            ? 'From a fresh photo, whenever you’re ready'
            : 'A few small steps from your latest photo'
        }
        onPress={startNextPlan}
      />
    </ListGroup>
  );
}
