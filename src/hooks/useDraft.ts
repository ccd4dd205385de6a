import { defineDraft, removeDraft, saveDraft } from '@/storage/drafts';

import { useLocalValue } from './useLocalValue';
import { useRecordStore } from './useRecords';

interface DraftControls<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  clearDraft: () => void;
}

/** Holds unsaved input under `draftKey`, across restarts, until `clearDraft` is called. */
export function useDraft<Draft extends object>(
  draftKey: string,
  initialValue: Draft,
): DraftControls<Draft> {
  const store = useRecordStore();
  const draftValue = defineDraft<Draft>(draftKey);
  return {
    draft: useLocalValue(draftValue) ?? initialValue,
    updateDraft: (changes) => {
      const currentDraft = store.getLocalValue(draftValue) ?? initialValue;
      saveDraft(store, draftKey, { ...currentDraft, ...changes }, initialValue);
    },
    clearDraft: () => removeDraft(store, draftKey),
  };
}
