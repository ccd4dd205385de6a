import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EntryForm } from '@/components/journal/EntryForm';
import { EntryNotFound } from '@/components/journal/EntryNotFound';
import { findExercise } from '@/data/modules';
import { useRecordStore } from '@/hooks/useRecords';
import { createEmptyAnswers } from '@/logic/journal/entryForm';
import { listQuestions } from '@/logic/learn/exercises';
import { editJournalEntry, getEntryDraftKey } from '@/services/journal/entries';

export function EditJournalEntryPage(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const store = useRecordStore();
  // Read once, so that a deletion that arrives by sync does not close the form.
  const [entry] = useState(() => store.getRecord('journalEntry', entryId));

  if (!entry) {
    return <EntryNotFound />;
  }
  const exercise = findExercise(entry.exerciseId);
  const answers = { ...createEmptyAnswers(listQuestions(exercise)), ...entry.answers };
  return (
    <EntryForm
      title="Edit entry"
      draftKey={getEntryDraftKey(entry.id)}
      initialValues={{ mood: entry.mood, answers, text: entry.text }}
      exercise={exercise}
      onSave={(values) => editJournalEntry(store, entry, values)}
    />
  );
}
