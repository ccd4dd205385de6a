import type { ReactElement } from 'react';

import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { PetFigure } from '@/components/pet/PetFigure';
import type { RecordOf } from '@/logic/records';

type Species = RecordOf<'pet'>['species'];

const SPECIES_OPTIONS: readonly { species: Species; title: string; caption: string }[] = [
  { species: 'cat', title: 'Cat', caption: 'Always finds the sunny spot' },
  { species: 'dog', title: 'Dog', caption: 'Glad to see you, every time' },
  { species: 'plant', title: 'Plant', caption: 'Grows quietly, a leaf at a time' },
];

interface SpeciesPickerProps {
  value: Species;
  onChange: (species: Species) => void;
}

export function SpeciesPicker({ value, onChange }: SpeciesPickerProps): ReactElement {
  return (
    <OptionGroup label="Your companion" gap="md">
      {SPECIES_OPTIONS.map(({ species, title, caption }) => (
        <OptionCard
          key={species}
          title={title}
          caption={caption}
          leading={<PetFigure species={species} stage="young" size={88} />}
          selected={species === value}
          onPress={() => onChange(species)}
        />
      ))}
    </OptionGroup>
  );
}
