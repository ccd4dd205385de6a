export type AccessorySlot = 'back' | 'neck' | 'eyes' | 'head';

interface AccessoryDefinition {
  id: string;
  name: string;
  slot: AccessorySlot;
  unlockLevel: number;
}

/** In unlock order. Ids are stored in records, so they must not change. */
export const ACCESSORIES = [
  { id: 'scarf', name: 'Cosy scarf', slot: 'neck', unlockLevel: 5 },
  { id: 'flower-crown', name: 'Flower crown', slot: 'head', unlockLevel: 10 },
  { id: 'glasses', name: 'Round glasses', slot: 'eyes', unlockLevel: 15 },
  { id: 'bow-tie', name: 'Bow tie', slot: 'neck', unlockLevel: 20 },
  { id: 'bobble-hat', name: 'Bobble hat', slot: 'head', unlockLevel: 25 },
  { id: 'sunglasses', name: 'Sunny shades', slot: 'eyes', unlockLevel: 30 },
  { id: 'sun-hat', name: 'Sun hat', slot: 'head', unlockLevel: 35 },
  { id: 'wings', name: 'Butterfly wings', slot: 'back', unlockLevel: 40 },
  { id: 'crown', name: 'Golden crown', slot: 'head', unlockLevel: 45 },
] as const satisfies readonly AccessoryDefinition[];

export type Accessory = (typeof ACCESSORIES)[number];
export type AccessoryId = Accessory['id'];
