import { PET_ID, PROFILE_ID } from '@/logic/records';
import { getAwardId } from '@/logic/xp';
import { getToday } from '@/services/profile';
import { listDraftKeys } from '@/storage/drafts';
import { RecordStore } from '@/storage/recordStore';

/** Creates an in-memory store that has a Profile and a Pet. */
export function createOnboardedStore(timezone = 'UTC') {
  const store = new RecordStore();
  store.saveRecord('profile', {
    id: PROFILE_ID,
    displayName: 'Robin',
    timezone,
    reminderTime: null,
    createdAt: new Date().toISOString(),
  });
  store.saveRecord('pet', { id: PET_ID, name: 'Miso', species: 'cat', accessories: [] });
  return store;
}

/** Saves a 10 XP goal award for each date of `activityDates`. */
export function seedActiveDates(store: RecordStore, activityDates: string[]) {
  for (const activityDate of activityDates) {
    const sourceId = `seed-${activityDate}`;
    store.saveRecord('xpAward', {
      id: getAwardId('goal', sourceId),
      sourceType: 'goal',
      sourceId,
      xpAmount: 10,
      activityDate,
      createdAt: `${activityDate}T12:00:00.000Z`,
    });
  }
}

/** Saves plan step awards worth `totalXp`, a multiple of 5. They add no active date. */
export function seedXp(store: RecordStore, totalXp: number) {
  for (let index = 0; index < totalXp / 5; index += 1) {
    store.saveRecord('xpAward', {
      id: getAwardId('plan_step', `seed-${index}`),
      sourceType: 'plan_step',
      sourceId: `seed-${index}`,
      xpAmount: 5,
      activityDate: '2026-01-01',
      createdAt: '2026-01-01T12:00:00.000Z',
    });
  }
}

/** For Playwright, which cannot load the native module that `addGoal` imports. */
export function seedGoal(store: RecordStore, title: string, date = getToday(store)) {
  return store.saveRecord('goal', {
    id: crypto.randomUUID(),
    title,
    date,
    roomId: null,
    scheduleId: null,
    planStepId: null,
    createdAt: new Date().toISOString(),
  });
}

export function countDrafts(store: RecordStore): number {
  return listDraftKeys(store).length;
}
