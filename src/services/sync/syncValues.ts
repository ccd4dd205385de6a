import type { Schemas } from '@/logic/records';
import { hasProfile } from '@/services/profile';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

export type SyncPosition = Pick<Schemas['SyncRequest'], 'cursor' | 'syncEpoch'>;

export const syncPositionValue = defineLocalValue<SyncPosition>('syncPosition', {
  cursor: 0,
  syncEpoch: null,
});

/** Time of the last complete pull. It is null until this device has restored the account. */
export const lastSyncedAtValue = defineLocalValue<string | null>('lastSyncedAt', null);

export const accountStatusValue = defineLocalValue<Schemas['AccountStatus']>('accountStatus', {
  isModerator: false,
  suspended: false,
  authoredReplyCount: 0,
});

/** Returns true once this device has pulled all records of an onboarded account. */
export function isAccountRestored(store: RecordStore): boolean {
  return store.getLocalValue(lastSyncedAtValue) !== null && hasProfile(store);
}
