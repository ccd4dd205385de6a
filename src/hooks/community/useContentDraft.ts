import { useMemo } from 'react';

import { useMember } from '@/hooks/useMember';
import { useStoreSelector } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { ContentDraft } from '@/logic/community/draft';
import { DraftEditor } from '@/services/community/drafts';

export function useContentDraft(draftKey: string): { draft: ContentDraft; editor: DraftEditor } {
  const { api, store } = useMember();
  const { photoFiles } = useServices();
  const editor = useMemo(
    () => new DraftEditor(api, store, photoFiles, draftKey),
    [api, store, photoFiles, draftKey],
  );
  return { draft: useStoreSelector(() => editor.getDraft()), editor };
}
