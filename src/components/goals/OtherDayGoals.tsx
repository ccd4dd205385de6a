import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useTodayGoals } from '@/hooks/goals/useTodayGoals';
import { useRecords } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import { formatWeekdays } from '@/logic/goals/schedules';
import type { GoalFormTarget } from '@/services/goals/goalForm';
import { listRecentUnfinishedGoals } from '@/services/goals/goalQueries';

import { GoalEditorSheet } from './GoalEditorSheet';
import { PastGoalRow } from './PastGoalRow';

/** Recent unfinished goals, and repeating goals that have no instance today. */
export function OtherDayGoals(): ReactElement {
  const todayGoals = useTodayGoals();
  const unfinishedGoals = useStoreQuery(listRecentUnfinishedGoals, useToday());
  const schedules = useRecords('goalSchedule').filter(
    (schedule) => !todayGoals.some((goal) => goal.scheduleId === schedule.id),
  );
  const editor = useSheetState<GoalFormTarget>();

  return (
    <>
      {unfinishedGoals.length > 0 && (
        <ListGroup title="From earlier days">
          {unfinishedGoals.map((goal) => (
            <PastGoalRow key={goal.id} goal={goal} />
          ))}
        </ListGroup>
      )}
      {schedules.length > 0 && (
        <ListGroup title="Repeating on other days">
          {schedules.map((schedule) => (
            <ListRow
              key={schedule.id}
              icon="repeat"
              pastel="mint"
              title={schedule.title}
              caption={`Repeats ${formatWeekdays(schedule.weekdays)}`}
              onPress={() => editor.openSheet({ schedule })}
            />
          ))}
        </ListGroup>
      )}
      {editor.target && (
        <GoalEditorSheet
          key={editor.openCount}
          visible={editor.isVisible}
          target={editor.target}
          onClose={editor.closeSheet}
        />
      )}
    </>
  );
}
