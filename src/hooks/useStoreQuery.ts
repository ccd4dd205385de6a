import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { RecordStore } from '@/storage/recordStore';

import { useRecordStore } from './useRecords';

/**
 * Returns `query(store, argument)` and reruns it when any record changes. Unlike a selector,
 * `query` may build a new object. It must be a module-level function.
 */
export function useStoreQuery<Argument, Result>(
  query: (store: RecordStore, argument: Argument) => Result,
  argument: Argument,
): Result {
  const store = useRecordStore();
  const collections = useStore(store.state, (data) => data.collections);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `query` reads `collections` through `store`.
  return useMemo(() => query(store, argument), [query, store, argument, collections]);
}
