import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { useToast } from '@/components/common/ToastProvider';
import { useIsCompleted } from '@/hooks/useCompletion';
import { useRecordStore } from '@/hooks/useRecords';
import type { PlanStep } from '@/logic/rooms/plans';
import { addGoal } from '@/services/goals/goals';
import { setPlanStepSkipped } from '@/services/rooms/planSteps';
import { findTodayStepGoal } from '@/services/rooms/roomQueries';

interface StepMenuSheetProps {
  visible: boolean;
  roomId: string;
  step: PlanStep;
  onEdit: () => void;
  onClose: () => void;
}

export function StepMenuSheet({
  visible,
  roomId,
  step,
  onEdit,
  onClose,
}: StepMenuSheetProps): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const isCompleted = useIsCompleted('plan_step', step.id);
  const params = { planStepId: step.id };

  function addStepGoal(): void {
    if (!findTodayStepGoal(store, step.id)) addGoal(store, { title: step.text, roomId, ...params });
    showToast('It’s on today’s goals');
  }

  function listOptions(): SheetOption[] {
    const editOption: SheetOption = { label: 'Edit step', icon: 'pencil', onPress: onEdit };
    if (isCompleted) return [editOption];
    if (step.isSkipped) {
      return [
        {
          label: 'Bring this step back',
          icon: 'arrow-undo',
          onPress: () => setPlanStepSkipped(store, step, false),
        },
        editOption,
      ];
    }
    return [
      { label: 'Make it today’s goal', icon: 'sunny', pastel: 'butter', onPress: addStepGoal },
      {
        label: 'Focus on this',
        caption: 'A timer with calming sounds',
        icon: 'headset',
        pastel: 'lilac',
        onPress: () => router.navigate({ pathname: '/relax/focus', params }),
      },
      {
        label: 'Sorting practice',
        caption: 'Company for each decision',
        icon: 'file-tray-full',
        pastel: 'mint',
        onPress: () => router.navigate({ pathname: '/practice/sorting', params }),
      },
      editOption,
      {
        label: 'Skip this step',
        icon: 'play-skip-forward',
        onPress: () => setPlanStepSkipped(store, step, true),
      },
    ];
  }

  return (
    <OptionSheet
      visible={visible}
      onClose={onClose}
      title={step.text}
      message={step.detail ?? undefined}
      options={listOptions()}
    />
  );
}
