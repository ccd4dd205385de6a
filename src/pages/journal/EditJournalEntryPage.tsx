import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EntryForm } from '@/components/journal/EntryForm';
import { EntryNotFoundScreen } from '@/components/journal/EntryNotFoundScreen';
import { findExercise } from '@/data/modules';
import { useRecordStore } from '@/hooks/useRecords';
import { createEmptyAnswers, UNSELECTED_MOOD } from '@/logic/journal/entryForm';
import { listQuestions } from '@/logic/learn/exercises';
import {
  editJournalEntry,
  getEditDraft,
  getEditDraftKey,
  type EditDraft,
} from '@/services/journal/entries';
import type { RecordStore } from '@/storage/recordStore';

/** Returns the saved entry. If only its draft remains, the saved content is empty. */
function findOriginalEntry(store: RecordStore, entryId: string): EditDraft | undefined {
  const draft = getEditDraft(store, entryId);
  return (
    store.getRecord('journalEntry', entryId) ??
    (draft && { ...draft, mood: UNSELECTED_MOOD, answers: {}, text: '' })
  );
}

export function EditJournalEntryPage(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const store = useRecordStore();
  // Read once, so that a deletion that arrives by sync does not close the form.
  const [entry] = useState(() => findOriginalEntry(store, entryId));

  if (!entry) return <EntryNotFoundScreen />;
  const exercise = findExercise(entry.exerciseId);
  const answers = { ...createEmptyAnswers(listQuestions(exercise)), ...entry.answers };
  return (
    <EntryForm
      title="Edit entry"
      draftKey={getEditDraftKey(entry.id)}
      initialValues={{ ...entry, answers } satisfies EditDraft}
      exercise={exercise}
      onSave={(values) => editJournalEntry(store, entry, values)}
    />
  );
}
