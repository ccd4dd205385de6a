import type { PetStage } from '@/logic/levels';
import type { RecordOf } from '@/logic/records';

export type PetExpression = 'awake' | 'asleep' | 'happy';

export type PetAppearance = {
  species: RecordOf<'pet'>['species'];
  stage: PetStage;
  /** The ids of the worn accessories. Unknown ids are ignored. */
  accessories?: readonly string[];
};

export type SpeciesArtProps = { stage: PetStage; expression: PetExpression };
