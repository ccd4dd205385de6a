import { findExercise } from '@/data/modules';
import { memoizeByReference } from '@/logic/collections';
import { normalizeSearchText } from '@/logic/searchText';

import { listEntryTexts, type JournalEntry } from './entries';

const EXCERPT_WORD_COUNT = 40;
const WORD_COUNT_BEFORE_MATCH = 4;

// An edit replaces the record object, which invalidates its cached text.
const getSearchText = memoizeByReference((entry: JournalEntry) => {
  const title = findExercise(entry.exerciseId)?.title ?? '';
  return normalizeSearchText([title, ...listEntryTexts(entry)].join('\n'));
});

/** Normalizes the text of `entries` in advance, so that a later search only compares strings. */
export function indexEntries(entries: readonly JournalEntry[]): void {
  entries.forEach(getSearchText);
}

/** Splits `query` at whitespace and at sentence punctuation, which keyboards insert automatically. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s.,!?"“”]+/)
    .filter(Boolean);
}

/** Returns the entries that contain every one of `searchTerms`, keeping their order. */
export function searchEntries(
  entries: readonly JournalEntry[],
  searchTerms: string[],
): JournalEntry[] {
  return entries.filter((entry) =>
    searchTerms.every((term) => getSearchText(entry).includes(term)),
  );
}

/** Returns a single-line extract that starts at the beginning or just before the first match. */
export function createExcerpt(entry: JournalEntry, searchTerms: string[]): string {
  const containsTerm = (text: string): boolean =>
    searchTerms.some((term) => normalizeSearchText(text).includes(term));
  const texts = listEntryTexts(entry);
  const words = (texts.find(containsTerm) ?? texts[0] ?? '').split(/\s+/);
  const startIndex = Math.max(0, words.findIndex(containsTerm) - WORD_COUNT_BEFORE_MATCH);
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
