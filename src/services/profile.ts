import { getLocalDate, type LocalDate } from '@/logic/dates';
import { PET_ID, PREFERENCES_ID, PROFILE_ID, type RecordOf } from '@/logic/records';
import type { RecordInput, RecordStore } from '@/storage/recordStore';

export type Preferences = RecordInput<'preferences'>;

const DEFAULT_PREFERENCES: Preferences = {
  id: PREFERENCES_ID,
  blurFaces: true,
  supportCountry: null,
};

/** Returns true once the Profile and the Pet are on this device. */
export function hasProfile(store: RecordStore): boolean {
  return Boolean(store.getRecord('profile', PROFILE_ID) && store.getRecord('pet', PET_ID));
}

export function getProfile(store: RecordStore): RecordOf<'profile'> {
  const profile = store.getRecord('profile', PROFILE_ID);
  if (!profile) throw new Error('store has no profile record; onboarding is incomplete');
  return profile;
}

export function getPet(store: RecordStore): RecordOf<'pet'> {
  const pet = store.getRecord('pet', PET_ID);
  if (!pet) throw new Error('store has no pet record; onboarding is incomplete');
  return pet;
}

/** Returns the current date in the profile's time zone. */
export function getToday(store: RecordStore): LocalDate {
  return getLocalDate(new Date(), getProfile(store).timezone);
}

export function getPreferences(store: RecordStore): Preferences {
  return store.getRecord('preferences', PREFERENCES_ID) ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(store: RecordStore, changes: Partial<Preferences>): void {
  store.saveRecord('preferences', { ...getPreferences(store), ...changes });
}
