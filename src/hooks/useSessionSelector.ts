import { useStore } from 'zustand';

import { RecordStore } from '@/storage/recordStore';

import { useSessionState } from './useSession';

const EMPTY_STORE = new RecordStore();

/** `useStoreSelector` for components above MemberProvider. Signed out, the store is empty. */
export function useSessionSelector<Value>(select: (store: RecordStore) => Value): Value {
  const session = useSessionState();
  const store = session.status === 'signed_in' ? session.member.store : EMPTY_STORE;
  return useStore(store.state, () => select(store));
}
