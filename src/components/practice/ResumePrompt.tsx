import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useRecordStore } from '@/hooks/useRecords';
import { getDraft, removeDraft } from '@/storage/drafts';

interface ResumePromptProps<Draft> {
  title: string;
  draftKey: string;
  /** Returns null for a draft that is still on its first step, which needs no prompt. */
  describeDraft: (draft: Draft) => string | null;
  /** The form that owns the draft. */
  children: ReactElement;
}

/** Asks whether to resume a stored draft, which may be about another item or another room. */
export function ResumePrompt<Draft>({
  title,
  draftKey,
  describeDraft,
  children,
}: ResumePromptProps<Draft>): ReactElement {
  const store = useRecordStore();
  const [draft] = useState(() => getDraft<Draft>(store, draftKey));
  const [isAnswered, setIsAnswered] = useState(false);
  const description = draft === undefined ? null : describeDraft(draft);

  function discardDraft(): void {
    removeDraft(store, draftKey);
    setIsAnswered(true);
  }

  if (isAnswered || description === null) return children;
  return (
    <Screen title={title}>
      <EmptyState
        illustration="sorting"
        title="We kept your place"
        message={description}
        action={{ label: 'Carry on', onPress: () => setIsAnswered(true) }}
        secondaryAction={{ label: 'Clear it and start afresh', onPress: discardDraft }}
      />
    </Screen>
  );
}
