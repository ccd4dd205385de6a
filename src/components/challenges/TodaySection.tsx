import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { screenContentStyle } from '@/theme/tokens';

import { RecentChallengesCard } from './RecentChallengesCard';
import { TodayChallengeDetail } from './TodayChallengeDetail';

export function TodaySection(): ReactElement {
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <TodayChallengeDetail />
      <RecentChallengesCard />
    </ScrollView>
  );
}
