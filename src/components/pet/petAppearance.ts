import type { PetStage } from '@/logic/levels';
import type { RecordOf } from '@/logic/records';

export type PetExpression = 'awake' | 'asleep' | 'happy';

export interface PetAppearance {
  species: RecordOf<'pet'>['species'];
  stage: PetStage;
  /** The ids of the worn accessories. Unknown ids are ignored. */
  accessories?: readonly string[];
}

export interface SpeciesArtProps {
  stage: PetStage;
  expression: PetExpression;
}

const STAGE_NAMES: Record<PetAppearance['species'], Record<PetStage, string>> = {
  cat: { egg: 'egg', baby: 'kitten', young: 'young cat', adult: 'grown cat' },
  dog: { egg: 'egg', baby: 'puppy', young: 'young dog', adult: 'grown dog' },
  plant: { egg: 'seed', baby: 'sprout', young: 'young plant', adult: 'flowering plant' },
};

export function getStageName({ species, stage }: PetAppearance): string {
  return STAGE_NAMES[species][stage];
}
