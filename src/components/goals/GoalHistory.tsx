import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { sortBy } from '@/logic/collections';
import { formatDayLabel } from '@/logic/dates';
import { groupPastGoals } from '@/services/goals/goalQueries';
import { screenContentStyle } from '@/theme/tokens';

import { PastGoalRow } from './PastGoalRow';

export function GoalHistory(): ReactElement {
  const goals = useRecords('goal');
  const today = useToday();
  const days = useMemo(() => groupPastGoals(goals, today), [goals, today]);

  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.date}
      tabIndex={0}
      initialNumToRender={6}
      contentContainerStyle={screenContentStyle}
      renderItem={({ item: day }) => (
        <ListGroup title={formatDayLabel(day.date, today)}>
          {sortBy(day.goals, (goal) => goal.createdAt).map((goal) => (
            <PastGoalRow key={goal.id} goal={goal} />
          ))}
        </ListGroup>
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="calendar"
          title="Your past days will gather here"
          message="Come back tomorrow to see the steps you took today."
        />
      }
    />
  );
}
