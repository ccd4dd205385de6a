import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryForm } from '@/components/journal/EntryForm';
import { useRecordStore } from '@/hooks/useRecords';
import { parseMoodParameter } from '@/logic/journal/entryForm';
import { addJournalEntry, NEW_ENTRY_DRAFT_KEY } from '@/services/journal/entries';

export function NewJournalEntryPage(): ReactElement {
  const store = useRecordStore();
  const mood = parseMoodParameter(useLocalSearchParams<{ mood?: string }>().mood);
  return (
    <EntryForm
      title="New entry"
      draftKey={NEW_ENTRY_DRAFT_KEY}
      initialValues={{ mood, answers: {}, text: '' }}
      selectedMood={mood}
      onSave={(values) => addJournalEntry(store, values)}
    />
  );
}
