import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { EntryDetails } from '@/components/journal/EntryDetails';
import { EntryNotFoundScreen } from '@/components/journal/EntryNotFoundScreen';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { JournalEntry } from '@/logic/journal/entries';
import { getEditDraftKey } from '@/services/journal/entries';
import { removeDraft } from '@/storage/drafts';

export function JournalEntryPage(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const store = useRecordStore();
  const deleteWithUndo = useUndoableDelete();
  const draftKey = getEditDraftKey(entryId);
  const hasDraft = useHasDraft(draftKey);
  // Keeps the deleted entry on screen during the back transition.
  const [deletedEntry, setDeletedEntry] = useState<JournalEntry>();
  const entry = useRecord('journalEntry', entryId) ?? deletedEntry;

  if (!entry) return <EntryNotFoundScreen />;

  const deleteEntry = (): void => {
    setDeletedEntry(entry);
    deleteWithUndo('journalEntry', entry, 'Entry deleted');
    removeDraft(store, draftKey);
    navigateBack();
  };

  return (
    <Screen
      title="Journal entry"
      actions={
        <IconButton
          icon="trash-outline"
          label="Delete entry"
          disabled={deletedEntry !== undefined}
          onPress={deleteEntry}
        />
      }
      footer={
        <Button
          label={hasDraft ? 'Continue editing' : 'Edit entry'}
          icon="create-outline"
          variant="secondary"
          onPress={() => router.navigate(`/journal/${entry.id}/edit`)}
        />
      }
    >
      <EntryDetails entry={entry} />
    </Screen>
  );
}
