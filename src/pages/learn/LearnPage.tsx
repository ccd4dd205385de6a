import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { AllModulesCompletedCard, ContinueCard } from '@/components/learn/ContinueCard';
import { LearnSections } from '@/components/learn/LearnSections';
import { ModuleCard } from '@/components/learn/ModuleCard';
import { PracticeTools } from '@/components/practice/PracticeTools';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { listModuleProgress } from '@/logic/learn/moduleProgress';

export function LearnPage(): ReactElement {
  const moduleProgressList = listModuleProgress(useCompletedIds());
  const currentProgress = moduleProgressList.find(({ status }) => status === 'unlocked');

  return (
    <Screen title="Learn" largeTitle header={<LearnSections />}>
      {currentProgress ? <ContinueCard progress={currentProgress} /> : <AllModulesCompletedCard />}
      <PracticeTools />
      <SectionHeader title="Your modules" caption="Self-help based on CBT, at your own pace." />
      {moduleProgressList.map((progress) => (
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
