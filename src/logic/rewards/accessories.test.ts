import { ACCESSORIES } from '@/data/accessories';

import { addWornAccessory } from './accessories';

it('unlocks one accessory at every fifth level', () => {
  expect(ACCESSORIES.map(({ unlockLevel }) => unlockLevel)).toEqual([
    5, 10, 15, 20, 25, 30, 35, 40, 45,
  ]);
});

describe('addWornAccessory', () => {
  it('replaces only the accessory in the same slot', () => {
    expect(addWornAccessory(['scarf', 'glasses'], 'bow-tie')).toEqual(['glasses', 'bow-tie']);
  });

  it('does not duplicate a worn accessory', () => {
    expect(addWornAccessory(['scarf'], 'scarf')).toEqual(['scarf']);
  });

  it('keeps an id that a newer app version stored', () => {
    expect(addWornAccessory(['unknown'], 'scarf')).toEqual(['unknown', 'scarf']);
  });
});
