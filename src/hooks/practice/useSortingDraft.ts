import type { SortingChoice } from '@/data/practice';
import { useDraft } from '@/hooks/useDraft';
import { INITIAL_SORTING_DRAFT, type SortingDraft } from '@/logic/practice/sorting';

export const SORTING_DRAFT_KEY = 'sortingSession';

interface SortingDraftControls {
  draft: SortingDraft;
  updateDraft: (changes: Partial<SortingDraft>) => void;
  clearDraft: () => void;
  startSorting: () => void;
  addDecision: (choice: SortingChoice) => void;
  undoDecision: () => void;
  finishSorting: () => void;
}

export function useSortingDraft(): SortingDraftControls {
  const { draft, updateDraft, clearDraft } = useDraft(SORTING_DRAFT_KEY, INITIAL_SORTING_DRAFT);
  const { decisions } = draft;
  return {
    draft,
    updateDraft,
    clearDraft,
    // Returning from an earlier step keeps the start time of a session that has decisions.
    startSorting: () =>
      updateDraft({
        step: 'sorting',
        startedAtMs: decisions.length > 0 ? draft.startedAtMs : Date.now(),
      }),
    addDecision: (choice) =>
      updateDraft({ decisions: [...decisions, { choice, decidedAtMs: Date.now() }] }),
    undoDecision: () => updateDraft({ decisions: decisions.slice(0, -1) }),
    finishSorting: () => updateDraft({ step: 'distressAfter', finishedAtMs: Date.now() }),
  };
}
