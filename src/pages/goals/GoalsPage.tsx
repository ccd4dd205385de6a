import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { Screen } from '@/components/common/Screen';
import { GoalHistory } from '@/components/goals/GoalHistory';
import { OtherDayGoals } from '@/components/goals/OtherDayGoals';
import { TodayGoals } from '@/components/goals/TodayGoals';

const VIEW_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'history', label: 'History' },
] as const;

export function GoalsPage(): ReactElement {
  const [view, setView] = useState<'today' | 'history'>('today');
  return (
    <Screen
      title="Goals"
      header={<ChipGroup label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      scrollable={view === 'today'}
    >
      {view === 'today' ? (
        <>
          <TodayGoals />
          <OtherDayGoals />
        </>
      ) : (
        <GoalHistory />
      )}
    </Screen>
  );
}
