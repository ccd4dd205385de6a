import type { ReactElement } from 'react';

import { TaskCard } from '@/components/common/TaskCard';
import { useStepCompletion } from '@/hooks/rooms/useStepCompletion';
import { useIsCompleted } from '@/hooks/useCompletion';
import { describeStep, type PlanStep } from '@/logic/rooms/plans';
import { formatXpReward } from '@/logic/xp';

interface StepCardProps {
  step: PlanStep;
  onMenuPress?: () => void;
}

export function StepCard({ step, onMenuPress }: StepCardProps): ReactElement {
  const isCompleted = useIsCompleted('plan_step', step.id);
  const setStepCompleted = useStepCompletion();
  const isSkipped = step.isSkipped && !isCompleted;
  // The reward pill and the menu button together leave the title too little width.
  const hasRewardPill = !isSkipped && !onMenuPress;
  const rewardCaption = hasRewardPill ? '' : ` · ${formatXpReward('plan_step')}`;

  return (
    <TaskCard
      title={step.text}
      caption={isSkipped ? 'Skipped for now' : describeStep(step) + rewardCaption}
      checked={isCompleted}
      rewardLabel={hasRewardPill ? formatXpReward('plan_step') : undefined}
      onToggle={(shouldComplete) => setStepCompleted(step, shouldComplete)}
      onMenuPress={onMenuPress}
    />
  );
}
