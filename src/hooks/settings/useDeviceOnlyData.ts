import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { useRecords, useRecordStore, useStoreSelector } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listDeviceOnlyPhotos, type DeviceOnlyPhoto } from '@/services/photos/deviceOnlyPhotos';
import { listUnsyncedChanges, type Change } from '@/services/sync/pushBatch';
import { listDraftKeys } from '@/storage/drafts';

export interface DeviceOnlyItems {
  changes: Change[];
  draftKeys: string[];
  photos: DeviceOnlyPhoto[];
}

interface DeviceOnlyData {
  items: DeviceOnlyItems;
  /** False while the photo files are still being listed. */
  isLoaded: boolean;
  isEmpty: boolean;
}

/** Returns what the server does not have: unsynced changes, drafts and photos never uploaded. */
export function useDeviceOnlyData(): DeviceOnlyData {
  const store = useRecordStore();
  const { photoFiles } = useServices();
  const changes = useStoreQuery(listUnsyncedChanges, undefined);
  const draftKeys = useStoreSelector(useShallow(listDraftKeys));
  const photoIds = useRecords('roomPhoto').flatMap((photo) => (photo.mediaId ? [] : [photo.id]));
  const { data: photos = [], isSuccess } = useQuery({
    queryKey: ['deviceOnlyPhotos', photoIds],
    queryFn: () => listDeviceOnlyPhotos(photoFiles, store),
    throwOnError: true,
  });
  const isEmpty = changes.length + draftKeys.length + photos.length === 0;
  return { items: { changes, draftKeys, photos }, isLoaded: isSuccess, isEmpty };
}
