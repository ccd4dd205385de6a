import type { ReactElement } from 'react';

import { useToast } from '@/components/common/ToastProvider';
import { HeaderMenu } from '@/components/rooms/HeaderMenu';
import { useRecordStore } from '@/hooks/useRecords';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { setPhotoKind } from '@/services/rooms/roomPhotos';

const KIND_OPTIONS = [
  { kind: 'before', label: 'Mark as a before photo', icon: 'flag-outline' },
  { kind: 'progress', label: 'Mark as a progress photo', icon: 'footsteps-outline' },
  { kind: 'after', label: 'Mark as an after photo', icon: 'sunny-outline' },
] as const;

export function PhotoMenu({ photo }: { photo: RoomPhoto }): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const kindOptions = KIND_OPTIONS.filter(({ kind }) => kind !== photo.kind).map(
    ({ kind, ...option }) => ({
      ...option,
      onPress: () => setPhotoKind(store, photo, kind),
    }),
  );

  return (
    <HeaderMenu
      label="Photo options"
      options={kindOptions}
      removal={{
        label: 'Delete photo',
        title: 'Delete this photo?',
        message:
          'The photo and its rating will be removed from your phones and from Sunpatch. Your plan stays.',
        confirmLabel: 'Delete',
        destructive: true,
        onConfirm: () => {
          store.deleteRecord('roomPhoto', photo.id);
          showToast('Photo deleted');
        },
      }}
    />
  );
}
