import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { getRetakePath } from '@/logic/rooms/paths';
import type { RoomPhoto } from '@/logic/rooms/photos';

const RETAKE_MESSAGES = {
  dark: 'This photo is quite dark, so the rating may be off. A lamp or the torch would help.',
  blurred:
    'This photo is a little blurred, so the rating may be off. Resting your arm on the door frame can help.',
  not_a_room:
    'We couldn’t make out much of the room, so the rating may be off. A photo from the doorway works best.',
};

export function RetakeNotice({ photo }: { photo: RoomPhoto }): ReactNode {
  if (photo.retakeReason === null || photo.severitySource !== 'analyser') return null;
  return (
    <Notice
      icon="bulb"
      message={RETAKE_MESSAGES[photo.retakeReason]}
      action={{
        label: 'Retake and replace it',
        onPress: () => router.replace(getRetakePath(photo)),
      }}
    />
  );
}
