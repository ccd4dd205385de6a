import type { EntryTimestamps, JournalEntry } from '@/logic/journal/entries';
import { omitEmptyAnswers, type EntryValues } from '@/logic/journal/entryForm';
import { createId } from '@/services/ids';
import { getToday } from '@/services/profile';
import type { RecordStore } from '@/storage/recordStore';

export function getEntryDraftKey(entryId = 'new'): string {
  return `journalEntry:${entryId}`;
}

/** `entryDate` is fixed at creation, so a later time zone change does not move the record. */
export function createEntryTimestamps(store: RecordStore): EntryTimestamps {
  return { entryDate: getToday(store), createdAt: new Date().toISOString() };
}

export function addJournalEntry(
  store: RecordStore,
  { mood, answers, text }: EntryValues,
  exerciseId: string | null = null,
): JournalEntry {
  return store.saveRecord('journalEntry', {
    id: createId(),
    exerciseId,
    mood,
    answers: omitEmptyAnswers(answers),
    text,
    ...createEntryTimestamps(store),
  });
}

/** Also restores `entry` if sync deleted it during the edit, because the edit is newer. */
export function editJournalEntry(
  store: RecordStore,
  entry: JournalEntry,
  { mood, answers, text }: EntryValues,
): void {
  store.saveRecord('journalEntry', { ...entry, mood, answers: omitEmptyAnswers(answers), text });
}
