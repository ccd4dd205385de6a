import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';

const SECTIONS = [
  { value: '/learn', label: 'Modules' },
  { value: '/journal', label: 'Journal' },
  { value: '/challenges', label: 'Challenges & tips' },
];

export function LearnSections(): ReactElement {
  return (
    <ChipGroup
      label="Go to a section"
      options={SECTIONS}
      value="/learn"
      onChange={(path) => router.navigate(path)}
      scrollable
    />
  );
}
