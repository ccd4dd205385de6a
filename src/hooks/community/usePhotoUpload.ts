import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/hooks/useMember';
import { usePreferences } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import type { DraftPhoto } from '@/logic/community/draft';
import type { DraftEditor } from '@/services/community/drafts';
import { uploadPhoto } from '@/services/photos/uploadPhoto';

interface PhotoUploadState {
  /** From 0 to 1. At 1 the server is blurring faces. */
  progress: number;
  error: Error | null;
  retryUpload: () => void;
}

/** Uploads `photo` on mount. As a query, it runs once across remounts and retries on reconnect. */
export function usePhotoUpload(editor: DraftEditor, photo: DraftPhoto): PhotoUploadState {
  const api = useApi();
  const { blurFaces } = usePreferences();
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const { photoId, width, height } = photo;

  const { error, refetch } = useQuery({
    queryKey: ['communityUpload', photoId, blurFaces],
    async queryFn() {
      setProgress(0);
      const uri = await services.photoFiles.getPhotoUri(photoId);
      if (uri === null) throw new Error(`draft photo ${photoId} has no file`);
      const options = { purpose: 'community', blurFaces, onProgress: setProgress } as const;
      const media = await uploadPhoto(api, services, { uri, width, height }, options);
      editor.replaceUpload(photoId, { ...media, blurFaces });
      return media;
    },
    gcTime: 0,
  });

  return { progress, error, retryUpload: () => void refetch() };
}
