import type { AccessoryId } from '@/data/accessories';
import type { BadgeId } from '@/data/badges';
import { getPetStage, type PetStage } from '@/logic/levels';
import type { RecordOf } from '@/logic/records';

import { getAccessory } from './accessories';
import { getBadge } from './badges';

export type Celebration =
  | { kind: 'levelUp'; level: number }
  | { kind: 'growth'; level: number; previousStage: PetStage }
  | { kind: 'badge'; badgeId: BadgeId }
  | { kind: 'accessory'; accessoryId: AccessoryId };

type NamedPet = Pick<RecordOf<'pet'>, 'name' | 'species'>;

export function createLevelCelebration(previousLevel: number, level: number): Celebration {
  const previousStage = getPetStage(previousLevel);
  return previousStage === getPetStage(level)
    ? { kind: 'levelUp', level }
    : { kind: 'growth', level, previousStage };
}

function getGrowthTitle({ name, species }: NamedPet, stage: PetStage): string {
  const isPlant = species === 'plant';
  if (stage === 'baby') return isPlant ? `${name} has sprouted!` : `${name} has hatched!`;
  if (stage === 'adult') return isPlant ? `${name} is in bloom!` : `${name} is all grown up!`;
  return `${name} has grown!`;
}

export function getCelebrationText(
  celebration: Celebration,
  pet: NamedPet,
): { title: string; message: string } {
  switch (celebration.kind) {
    case 'levelUp':
      return {
        title: `You reached level ${celebration.level}!`,
        message: `Your small steps are adding up, and ${pet.name} can feel it.`,
      };
    case 'growth':
      return {
        title: getGrowthTitle(pet, getPetStage(celebration.level)),
        message: `You reached level ${celebration.level}, one small step at a time.`,
      };
    case 'badge': {
      const { title, message } = getBadge(celebration.badgeId);
      return { title: `New badge: ${title}`, message };
    }
    case 'accessory':
      return {
        title: `Unlocked: ${getAccessory(celebration.accessoryId).name}`,
        message: `Something new for ${pet.name} to wear. You’ll find it in Badges & rewards.`,
      };
  }
}
