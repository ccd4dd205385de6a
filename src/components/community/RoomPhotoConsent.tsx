import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useToast } from '@/components/common/ToastProvider';
import { useMember } from '@/hooks/useMember';
import { useServices } from '@/hooks/useServices';
import { POST_LIMITS } from '@/logic/community/draft';
import type { DraftEditor } from '@/services/community/drafts';
import { copyRoomPhoto } from '@/services/photos/copyRoomPhoto';

interface RoomPhotoConsentProps {
  editor: DraftEditor;
  roomPhotoIds: string[];
}

/** Asks before it adds copies of room photos to the draft, because adding a photo uploads it. */
export function RoomPhotoConsent({ editor, roomPhotoIds }: RoomPhotoConsentProps): ReactElement {
  const { store, token } = useMember();
  const services = useServices();
  const { showToast } = useToast();
  const [isVisible, setIsVisible] = useState(true);

  async function addCopy(roomPhotoId: string): Promise<void> {
    const photoId = `community-${roomPhotoId}`;
    const { photos } = editor.getDraft();
    if (photos.some((photo) => photo.photoId === photoId)) return;
    if (photos.length >= POST_LIMITS.maxPhotoCount) {
      showToast(`A post holds ${POST_LIMITS.maxPhotoCount} photos, so not all of them were added.`);
      return;
    }
    const roomPhoto = store.getRecord('roomPhoto', roomPhotoId);
    const image = roomPhoto && (await copyRoomPhoto(services, token, roomPhoto));
    if (image) await editor.addPhoto(photoId, image);
    else showToast('A photo isn’t on this phone, so it wasn’t added.');
  }

  const { mutate: addCopies, isPending } = useMutation({
    async mutationFn() {
      for (const roomPhotoId of roomPhotoIds) await addCopy(roomPhotoId);
    },
    onError: () => showToast('We couldn’t copy those photos. Please check your connection.'),
    onSettled: () => setIsVisible(false),
  });

  return (
    <ConfirmDialog
      visible={isVisible}
      title="Add your before and after?"
      message="Copies will be sent to Sunpatch for you to check. No other member sees them until you post, and your room’s own photos stay private."
      confirmLabel="Add copies"
      cancelLabel="Not now"
      loading={isPending}
      onConfirm={() => addCopies()}
      onCancel={() => setIsVisible(false)}
    />
  );
}
