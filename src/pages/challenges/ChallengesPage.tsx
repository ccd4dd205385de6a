import { useState, type ReactElement } from 'react';

import { ChallengeArchive } from '@/components/challenges/ChallengeArchive';
import { TodaySection } from '@/components/challenges/TodaySection';
import { TopicList } from '@/components/challenges/TopicList';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Screen } from '@/components/common/Screen';

const SECTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'tips', label: 'Tips' },
  { value: 'archive', label: 'Past challenges' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function ChallengesPage(): ReactElement {
  const [section, setSection] = useState<Section>('today');
  return (
    <Screen
      title="Challenges & tips"
      header={
        <ChipGroup
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
          scrollable
        />
      }
      scrollable={false}
    >
      {section === 'today' && <TodaySection />}
      {section === 'tips' && <TopicList />}
      {section === 'archive' && <ChallengeArchive />}
    </Screen>
  );
}
