import { useMemo } from 'react';

import { useRecordStore, useStoreSelector } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { ContentDraft } from '@/logic/community/draft';
import { DraftEditor } from '@/services/community/drafts';

export function useContentDraft(draftKey: string): { draft: ContentDraft; editor: DraftEditor } {
  const store = useRecordStore();
  const { photoFiles } = useServices();
  const editor = useMemo(
    () => new DraftEditor(store, photoFiles, draftKey),
    [store, photoFiles, draftKey],
  );
  return { draft: useStoreSelector(() => editor.getDraft()), editor };
}
