import type { LocalValue } from '@/storage/localValues';

import { useStoreSelector } from './useRecords';

export function useLocalValue<Value>(localValue: LocalValue<Value>): Value {
  return useStoreSelector((store) => store.getLocalValue(localValue));
}
