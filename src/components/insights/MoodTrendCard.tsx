import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TrendChart } from '@/components/common/TrendChart';
import { SUPPORT_ACTION } from '@/components/support/SupportNotice';
import { formatShortDate } from '@/logic/dates';
import { formatCount } from '@/logic/formatting';
import {
  describeMoodTrend,
  isRecentMoodLow,
  MAX_TREND_DAY_COUNT,
  MIN_TREND_DAY_COUNT,
  type DailyMood,
} from '@/logic/insights/moods';

import { InsightCard } from './InsightCard';

const HEADER = { title: 'Mood over time', icon: 'happy', pastel: 'rose' } as const;

export function MoodTrendCard({ dailyMoods }: { dailyMoods: readonly DailyMood[] }): ReactElement {
  const recentMoods = dailyMoods.slice(-MAX_TREND_DAY_COUNT);
  const missingDayCount = MIN_TREND_DAY_COUNT - recentMoods.length;

  if (missingDayCount > 0) {
    const missingDays = formatCount(missingDayCount, recentMoods.length === 0 ? 'day' : 'more day');
    return (
      <InsightCard
        {...HEADER}
        summary={`Record your mood on ${missingDays} and a line will appear here.`}
        action={{ label: 'Record my mood', onPress: () => router.navigate('/journal/new') }}
      />
    );
  }
  return (
    <InsightCard {...HEADER} action={isRecentMoodLow(recentMoods) ? SUPPORT_ACTION : undefined}>
      <TrendChart
        label="Mood by day"
        points={recentMoods.map(({ date, meanMood }) => ({
          label: formatShortDate(date),
          value: meanMood,
        }))}
        min={1}
        max={5}
        summary={`${describeMoodTrend(recentMoods)} On this chart, 1 is Hard and 5 is Bright.`}
      />
    </InsightCard>
  );
}
