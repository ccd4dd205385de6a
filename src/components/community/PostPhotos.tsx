import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { GalleryPermissionSheet } from '@/components/photos/GalleryPermissionSheet';
import type { PhotoPickerControls } from '@/hooks/photos/usePhotoPicker';
import { usePreferences } from '@/hooks/useProfile';
import { type DraftPhoto, POST_LIMITS } from '@/logic/community/draft';
import type { DraftEditor } from '@/services/community/drafts';

import { DraftPhotoRow } from './DraftPhotoRow';

interface PostPhotosProps {
  photos: DraftPhoto[];
  editor: DraftEditor;
  picker: PhotoPickerControls;
}

export function PostPhotos({ photos, editor, picker }: PostPhotosProps): ReactElement {
  const { blurFaces } = usePreferences();
  const remainingCount = POST_LIMITS.maxPhotoCount - photos.length;

  return (
    <>
      <SectionHeader
        title="Photos"
        caption={`${photos.length} of ${POST_LIMITS.maxPhotoCount}`}
        action={
          remainingCount > 0 && (
            <Button
              variant="tonal"
              icon="image-outline"
              label="Add photos"
              loading={picker.isPicking}
              onPress={() => picker.pickPhotos(remainingCount)}
            />
          )
        }
      />
      {photos.map((photo) => (
        <DraftPhotoRow key={photo.photoId} editor={editor} photo={photo} />
      ))}
      {photos.length === 0 && (
        <Notice
          icon="shield-checkmark"
          message={
            blurFaces
              ? 'We blur the faces we find. You can check each photo and cover more before you post.'
              : 'Face blurring is off in Settings. You can still cover parts of a photo before you post.'
          }
        />
      )}
      <GalleryPermissionSheet picker={picker} />
    </>
  );
}
