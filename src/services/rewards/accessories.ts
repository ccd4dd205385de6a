import { ACCESSORIES, type AccessoryId } from '@/data/accessories';
import { PET_ID } from '@/logic/records';
import { addWornAccessory } from '@/logic/rewards/accessories';
import { getPet } from '@/services/profile';
import type { RecordStore } from '@/storage/recordStore';

/** Creates each missing AccessoryUnlock up to `level`, and returns the ids of those accessories. */
export function unlockAccessories(store: RecordStore, level: number): AccessoryId[] {
  const accessoryIds = ACCESSORIES.filter(
    ({ id, unlockLevel }) => unlockLevel <= level && !store.getRecord('accessoryUnlock', id),
  ).map(({ id }) => id);
  for (const id of accessoryIds) {
    store.saveRecord('accessoryUnlock', { id, unlockedAt: new Date().toISOString() });
  }
  return accessoryIds;
}

export function equipAccessory(store: RecordStore, accessoryId: AccessoryId): void {
  store.updateRecord('pet', PET_ID, {
    accessories: addWornAccessory(getPet(store).accessories, accessoryId),
  });
}

export function unequipAccessory(store: RecordStore, accessoryId: AccessoryId): void {
  store.updateRecord('pet', PET_ID, {
    accessories: getPet(store).accessories.filter((wornId) => wornId !== accessoryId),
  });
}
