import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack } from '@/components/common/navigateBack';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { CoverEditor } from '@/components/community/CoverEditor';
import { DraftPhotoRow } from '@/components/community/DraftPhotoRow';
import { useContentDraft } from '@/hooks/community/useContentDraft';

export function PhotoReviewPage(): ReactElement {
  const { draftKey, photoId } = useLocalSearchParams<{ draftKey: string; photoId: string }>();
  const { draft, editor } = useContentDraft(draftKey);
  const photo = draft.photos.find((draftPhoto) => draftPhoto.photoId === photoId);

  if (photo?.upload) return <CoverEditor editor={editor} photo={photo} upload={photo.upload} />;
  return (
    <Screen title="Check your photo">
      {photo ? (
        <>
          <Notice message="This photo needs uploading again. We’ve kept the areas you marked." />
          <DraftPhotoRow editor={editor} photo={photo} />
        </>
      ) : (
        <EmptyState
          illustration="photos"
          title="This photo has been removed"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
