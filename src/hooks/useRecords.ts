import { useStore } from 'zustand';

import type { RecordOf, RecordType } from '@/logic/records';
import type { RecordStore } from '@/storage/recordStore';

import { useMember } from './useMember';

/** Returns the store for use in event handlers. It does not subscribe to changes. */
export function useRecordStore(): RecordStore {
  return useMember().store;
}

/** Subscribes to the result of `select`, which must be a primitive or a stable reference. */
export function useStoreSelector<Value>(select: (store: RecordStore) => Value): Value {
  const store = useRecordStore();
  return useStore(store.state, () => select(store));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useStoreSelector((store) => (id ? store.getRecord(type, id) : undefined));
}

export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useStoreSelector((store) => store.listRecords(type));
}
