import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CoverEditor } from '@/components/community/CoverEditor';
import { useContentDraft } from '@/hooks/community/useContentDraft';

export function PhotoReviewPage(): ReactElement {
  const { draftKey, photoId } = useLocalSearchParams<{ draftKey: string; photoId: string }>();
  const { draft, editor } = useContentDraft(draftKey);
  const photo = draft.photos.find((draftPhoto) => draftPhoto.photoId === photoId);

  if (!photo?.upload) return <Redirect href="/community" />;
  return <CoverEditor editor={editor} photo={photo} upload={photo.upload} />;
}
