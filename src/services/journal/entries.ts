import type { EntryTimestamps, JournalEntry } from '@/logic/journal/entries';
import { omitEmptyAnswers, type EntryValues } from '@/logic/journal/entryForm';
import { createId } from '@/services/ids';
import { getToday } from '@/services/profile';
import { getDraft, listDraftKeys } from '@/storage/drafts';
import type { RecordStore } from '@/storage/recordStore';

/** An unsaved edit. It holds the whole entry, so that it can restore one that sync deleted. */
export type EditDraft = Omit<JournalEntry, 'updatedAt'>;

export const NEW_ENTRY_DRAFT_KEY = 'journalEntry:new';
const EDIT_DRAFT_KEY_PREFIX = 'journalEntry:edit:';

export function getEditDraftKey(entryId: string): string {
  return EDIT_DRAFT_KEY_PREFIX + entryId;
}

export function getEditDraft(store: RecordStore, entryId: string): EditDraft | undefined {
  return getDraft<EditDraft>(store, getEditDraftKey(entryId));
}

export function findFirstEditDraft(store: RecordStore): EditDraft | undefined {
  const draftKey = listDraftKeys(store).find((key) => key.startsWith(EDIT_DRAFT_KEY_PREFIX));
  return draftKey ? getDraft<EditDraft>(store, draftKey) : undefined;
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
  entry: EditDraft,
  { mood, answers, text }: EntryValues,
): void {
  store.saveRecord('journalEntry', { ...entry, mood, answers: omitEmptyAnswers(answers), text });
}
