import type { RecordOf, Schemas } from '@/logic/records';
import { getPet, getPreferences, getProfile, type Preferences } from '@/services/profile';
import { accountStatusValue } from '@/services/sync/syncValues';

import { useLocalValue } from './useLocalValue';
import { useStoreSelector } from './useRecords';

export function useProfile(): RecordOf<'profile'> {
  return useStoreSelector(getProfile);
}

export function usePet(): RecordOf<'pet'> {
  return useStoreSelector(getPet);
}

export function usePreferences(): Preferences {
  return useStoreSelector(getPreferences);
}

export function useAccountStatus(): Schemas['AccountStatus'] {
  return useLocalValue(accountStatusValue);
}
