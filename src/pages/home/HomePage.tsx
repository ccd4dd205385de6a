import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TodayChallengeCard } from '@/components/challenges/TodayChallengeCard';
import { AppText } from '@/components/common/AppText';
import { MoodPicker } from '@/components/common/MoodPicker';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TodayGoals } from '@/components/goals/TodayGoals';
import { HomeHeader } from '@/components/home/HomeHeader';
import { StorageNotices } from '@/components/home/StorageNotices';
import { NarrationButton } from '@/components/narration/NarrationButton';
import { PetScene } from '@/components/pet/PetScene';
import { usePet } from '@/hooks/useProfile';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { getDailyContent } from '@/logic/challenges/dailyContent';
import { formatCount } from '@/logic/formatting';

export function HomePage(): ReactElement {
  const pet = usePet();
  const progress = useProgress();
  const { quote } = getDailyContent(useToday());

  return (
    <Screen header={<HomeHeader progress={progress} />}>
      <StorageNotices />
      <PetScene pet={pet} totalXp={progress.totalXp}>
        <AppText variant="bodyStrong">{quote}</AppText>
        <NarrationButton text={quote} variant="text" />
      </PetScene>
      {progress.isReturning && (
        <Notice
          icon="sunny"
          title="Welcome back"
          message={`${pet.name} kept your spot warm. You have ${formatCount(progress.activeDates.size, 'active day')} so far, and that still counts.`}
        />
      )}
      <MoodPicker value={null} onChange={(mood) => router.navigate(`/journal/new?mood=${mood}`)} />
      <TodayGoals />
      <TodayChallengeCard />
    </Screen>
  );
}
