import { ACCESSORIES, type Accessory, type AccessoryId } from '@/data/accessories';

export function getAccessory(accessoryId: AccessoryId): Accessory {
  const accessory = ACCESSORIES.find(({ id }) => id === accessoryId);
  if (!accessory) throw new Error(`accessoryId is not in ACCESSORIES: ${accessoryId}`);
  return accessory;
}

/** Returns `wornIds` with `accessoryId` added, and any other accessory of its slot removed. */
export function addWornAccessory(wornIds: readonly string[], accessoryId: AccessoryId): string[] {
  const { slot } = getAccessory(accessoryId);
  const slotIds: string[] = ACCESSORIES.filter((accessory) => accessory.slot === slot).map(
    ({ id }) => id,
  );
  return [...wornIds.filter((wornId) => !slotIds.includes(wornId)), accessoryId];
}
