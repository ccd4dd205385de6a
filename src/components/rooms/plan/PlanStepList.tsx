import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useSheetState } from '@/hooks/useSheetState';
import { describePlanProgress, type PlanProgress, type PlanStep } from '@/logic/rooms/plans';

import { PlanProgressBar } from './PlanProgressBar';
import { StepCard } from './StepCard';
import { StepEditorSheet } from './StepEditorSheet';
import { StepMenuSheet } from './StepMenuSheet';

export function PlanStepList({ progress }: { progress: PlanProgress }): ReactElement {
  const menuSheet = useSheetState<PlanStep>();
  const editorSheet = useSheetState<PlanStep | undefined>();
  const { plan, steps } = progress;

  return (
    <>
      <SectionHeader
        title="Your plan"
        caption={describePlanProgress(progress)}
        action={
          <Button
            variant="tonal"
            icon="add"
            label="Add step"
            onPress={() => editorSheet.openSheet(undefined)}
          />
        }
      />
      <PlanProgressBar progress={progress} />
      {steps.map((step) => (
        <StepCard key={step.id} step={step} onMenuPress={() => menuSheet.openSheet(step)} />
      ))}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        These steps are for your own things. Other people’s are theirs to decide.
      </AppText>
      {menuSheet.target && (
        <StepMenuSheet
          visible={menuSheet.isVisible}
          roomId={plan.roomId}
          step={menuSheet.target}
          onEdit={() => editorSheet.openSheet(menuSheet.target)}
          onClose={menuSheet.closeSheet}
        />
      )}
      <StepEditorSheet
        key={editorSheet.openCount}
        visible={editorSheet.isVisible}
        planId={plan.id}
        step={editorSheet.target}
        onClose={editorSheet.closeSheet}
      />
    </>
  );
}
