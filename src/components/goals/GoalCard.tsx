import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/common/OptionSheet';
import { TaskCard } from '@/components/common/TaskCard';
import { useCompletionFeedback, useIsCompleted } from '@/hooks/useCompletion';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { joinCaptionParts } from '@/logic/formatting';
import type { Goal } from '@/logic/goals/goals';
import { formatWeekdays } from '@/logic/goals/schedules';
import { formatXpReward } from '@/logic/xp';
import type { GoalFormTarget } from '@/services/goals/goalForm';
import { setGoalCompleted } from '@/services/goals/goals';

interface GoalCardProps {
  goal: Goal;
  onEdit: (target: GoalFormTarget) => void;
}

export function GoalCard({ goal, onEdit }: GoalCardProps): ReactElement {
  const store = useRecordStore();
  const room = useRecord('room', goal.roomId);
  const schedule = useRecord('goalSchedule', goal.scheduleId);
  const isCompleted = useIsCompleted('goal', goal.id);
  const playCompletionFeedback = useCompletionFeedback();
  const deleteWithUndo = useUndoableDelete();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function toggleGoal(isChecked: boolean): void {
    setGoalCompleted(store, goal, isChecked);
    if (isChecked) playCompletionFeedback('goal');
  }

  const captionParts = [room?.name, schedule && `Repeats ${formatWeekdays(schedule.weekdays)}`];
  return (
    <>
      <TaskCard
        title={goal.title}
        caption={joinCaptionParts(captionParts)}
        checked={isCompleted}
        rewardLabel={formatXpReward('goal')}
        onToggle={toggleGoal}
        onMenuPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={goal.title}
        options={[
          { label: 'Edit', icon: 'create-outline', onPress: () => onEdit({ goal, schedule }) },
          {
            label: schedule ? 'Skip today' : 'Delete',
            icon: schedule ? 'play-skip-forward-outline' : 'trash-outline',
            destructive: !schedule,
            onPress: () =>
              deleteWithUndo('goal', goal, schedule ? 'Skipped for today' : 'Goal deleted'),
          },
        ]}
      />
    </>
  );
}
