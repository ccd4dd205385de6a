import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { MediaImage } from '@/components/photos/MediaImage';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { usePhotoUpload } from '@/hooks/community/usePhotoUpload';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/useProfile';
import { getUsableUpload, type DraftPhoto, type PhotoUpload } from '@/logic/community/draft';
import { formatCount } from '@/logic/formatting';
import { getErrorMessage } from '@/services/api/errors';
import type { DraftEditor } from '@/services/community/drafts';

import { PhotoRow } from './PhotoRow';

interface DraftPhotoRowProps {
  editor: DraftEditor;
  photo: DraftPhoto;
  compact?: boolean;
}

function describeFaceBlur({ blurFaces, blurredFaceCount }: PhotoUpload): string {
  if (!blurFaces) return 'Faces not blurred';
  return blurredFaceCount > 0
    ? `${formatCount(blurredFaceCount, 'possible face')} blurred`
    : 'No faces found';
}

export function DraftPhotoRow({ editor, photo, compact }: DraftPhotoRowProps): ReactElement {
  const { blurFaces } = usePreferences();
  const upload = getUsableUpload(photo, blurFaces);
  if (!upload) return <UploadingPhotoRow editor={editor} photo={photo} compact={compact} />;

  const { photoId } = photo;
  const params = { draftKey: editor.draftKey, photoId };
  return (
    <PhotoRow
      thumbnail={<MediaImage mediaId={upload.mediaId} variant="thumbnail" contentFit="contain" />}
      compact={compact}
      title={describeFaceBlur(upload)}
      caption={
        photo.pendingCovers.length > 0
          ? 'Tap to finish covering it'
          : 'Tap to check it or cover more'
      }
      onPress={() => router.navigate({ pathname: '/community/photo', params })}
      onRemove={() => void editor.removePhoto(photoId)}
    />
  );
}

function UploadingPhotoRow({ editor, photo, compact }: DraftPhotoRowProps): ReactElement {
  const uri = usePhotoUri(photo.photoId);
  const isOnline = useIsOnline();
  const { progress, error, retryUpload } = usePhotoUpload(editor, photo);
  const rowProps = {
    thumbnail: uri ? <PhotoImage source={uri} variant="thumbnail" contentFit="contain" /> : null,
    compact,
    onRemove: (): void => void editor.removePhoto(photo.photoId),
  };

  if (error && !isOnline) return <PhotoRow {...rowProps} title="Waiting for a connection" />;
  if (error) {
    const action = { label: 'Try again', onPress: retryUpload };
    return (
      <PhotoRow {...rowProps} title="Not uploaded yet">
        <Notice tone="error" message={getErrorMessage(error)} action={action} />
      </PhotoRow>
    );
  }
  return (
    <PhotoRow {...rowProps} title={progress < 1 ? 'Uploading…' : 'Getting it ready…'}>
      <ProgressBar progress={progress} label="Photo upload" />
    </PhotoRow>
  );
}
