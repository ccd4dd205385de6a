import { useState, type ReactNode } from 'react';

import { OptionSheet } from '@/components/common/OptionSheet';
import { TaskCard } from '@/components/common/TaskCard';
import { useTodayGoals } from '@/hooks/goals/useTodayGoals';
import { useCompletedTaskReset } from '@/hooks/relax/useCompletedTaskReset';
import { useFocusSession } from '@/hooks/relax/useFocusSession';
import { useFocusTask } from '@/hooks/relax/useFocusTask';
import { formatXpReward } from '@/logic/xp';

export function FocusTaskCard(): ReactNode {
  const session = useFocusSession();
  const task = useFocusTask();
  const otherGoals = useTodayGoals().filter((goal) => goal.id !== task?.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  useCompletedTaskReset();

  if (!task) return null;
  return (
    <>
      <TaskCard
        title={task.title}
        caption={task.sourceType === 'goal' ? 'Today’s goal' : 'From your plan'}
        checked={task.isCompleted}
        rewardLabel={formatXpReward(task.sourceType)}
        onToggle={task.setIsCompleted}
        onMenuPress={otherGoals.length > 0 ? () => setIsMenuVisible(true) : undefined}
      />
      <OptionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Focus on another goal"
        options={otherGoals.map((goal) => ({
          label: goal.title,
          icon: 'flag-outline',
          onPress: () => session.setTaskId(goal.id),
        }))}
      />
    </>
  );
}
