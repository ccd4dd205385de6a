import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Screen } from '@/components/common/Screen';
import { BadgeList } from '@/components/rewards/BadgeList';
import { Wardrobe } from '@/components/rewards/Wardrobe';

const SECTIONS = [
  { value: 'badges', label: 'Badges', icon: 'ribbon' },
  { value: 'wardrobe', label: 'Wardrobe', icon: 'shirt' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function RewardsPage(): ReactElement {
  const [section, setSection] = useState<Section>('badges');
  return (
    <Screen title="Badges & rewards">
      <ChipGroup label="Section" options={SECTIONS} value={section} onChange={setSection} />
      {section === 'badges' ? <BadgeList /> : <Wardrobe />}
    </Screen>
  );
}
