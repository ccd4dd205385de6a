import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useRecord, useStoreSelector } from '@/hooks/useRecords';
import { formatLocalDate } from '@/logic/dates';
import { findFirstEditDraft, NEW_ENTRY_DRAFT_KEY } from '@/services/journal/entries';

function DraftLink({ message, path }: { message: string; path: string }): ReactElement {
  return (
    <Notice
      icon="bookmark"
      message={message}
      action={{ label: 'Open my draft', onPress: () => router.navigate(path) }}
    />
  );
}

/** Links to one unsaved draft at a time. It is the only link to the draft of a deleted entry. */
export function DraftNotice(): ReactNode {
  const hasNewEntryDraft = useHasDraft(NEW_ENTRY_DRAFT_KEY);
  const editDraft = useStoreSelector(findFirstEditDraft);
  const editedEntry = useRecord('journalEntry', editDraft?.id);

  if (editDraft) {
    const dateLabel = formatLocalDate(editDraft.entryDate, 'd MMMM');
    const message = editedEntry
      ? `You have unsaved changes to your entry from ${dateLabel}.`
      : `Your entry from ${dateLabel} was deleted on another phone. We kept your unsaved changes.`;
    return <DraftLink message={message} path={`/journal/${editDraft.id}/edit`} />;
  }
  return hasNewEntryDraft ? (
    <DraftLink message="You started an entry, and we kept it for you." path="/journal/new" />
  ) : null;
}
