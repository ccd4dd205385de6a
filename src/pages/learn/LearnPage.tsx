import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ContinueCard, ProgrammeCompleteCard } from '@/components/learn/ContinueCard';
import { LearnSections } from '@/components/learn/LearnSections';
import { ModuleCard } from '@/components/learn/ModuleCard';
import { PracticeTools } from '@/components/practice/PracticeTools';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { calculateProgrammeProgress } from '@/logic/learn/moduleProgress';

export function LearnPage(): ReactElement {
  const programmeProgress = calculateProgrammeProgress(useCompletedIds());
  const currentProgress = programmeProgress.find(({ status }) => status === 'unlocked');

  return (
    <Screen title="Learn" largeTitle header={<LearnSections />}>
      {currentProgress ? <ContinueCard progress={currentProgress} /> : <ProgrammeCompleteCard />}
      <PracticeTools />
      <SectionHeader title="Your modules" caption="Self-help based on CBT, at your own pace." />
      {programmeProgress.map((progress) => (
        <ModuleCard key={progress.cbtModule.id} progress={progress} />
      ))}
      <Button
        label="See my past practice"
        variant="text"
        onPress={() => router.navigate('/practice/history')}
      />
    </Screen>
  );
}
