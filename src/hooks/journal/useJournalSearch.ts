import { useDeferredValue, useEffect, useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { memoizeByReference } from '@/logic/collections';
import { sortNewestFirst, type JournalEntry } from '@/logic/journal/entries';
import { indexEntries, parseSearchTerms, searchEntries } from '@/logic/journal/search';

interface JournalSearch {
  entryCount: number;
  searchTerms: string[];
  /** Newest first. */
  matchingEntries: JournalEntry[];
}

const INDEX_BATCH_SIZE = 250;

const getSortedEntries = memoizeByReference(sortNewestFirst<JournalEntry>);

/** Indexes one batch per timer callback, so that a long journal never blocks input. */
function startIndexing(entries: readonly JournalEntry[]): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function scheduleBatch(startIndex: number): void {
    if (startIndex < entries.length) {
      timeoutId = setTimeout(() => {
        indexEntries(entries.slice(startIndex, startIndex + INDEX_BATCH_SIZE));
        scheduleBatch(startIndex + INDEX_BATCH_SIZE);
      }, 0);
    }
  }
  scheduleBatch(0);
  return () => clearTimeout(timeoutId);
}

export function useJournalSearch(query: string): JournalSearch {
  const entries = getSortedEntries(useRecords('journalEntry'));
  const deferredQuery = useDeferredValue(query);

  useEffect(() => startIndexing(entries), [entries]);

  return useMemo(() => {
    const searchTerms = parseSearchTerms(deferredQuery);
    return {
      entryCount: entries.length,
      searchTerms,
      matchingEntries: searchEntries(entries, searchTerms),
    };
  }, [entries, deferredQuery]);
}
