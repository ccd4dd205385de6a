import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormTextField } from '@/components/common/FormTextField';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecordStore } from '@/hooks/useRecords';
import { MAX_STEP_TEXT_LENGTH, stepFormSchema, type PlanStep } from '@/logic/rooms/plans';
import { MINUTES_OPTIONS } from '@/logic/rooms/preferences';
import { addPlanStep, editPlanStep } from '@/services/rooms/planSteps';

const DEFAULT_STEP_MINUTES = 10;

interface StepEditorSheetProps {
  visible: boolean;
  planId: string;
  /** The step to edit. Omit it to add a step. */
  step?: PlanStep;
  onClose: () => void;
}

export function StepEditorSheet({
  visible,
  planId,
  step,
  onClose,
}: StepEditorSheetProps): ReactElement {
  const store = useRecordStore();
  const { form, handleSubmit, clearDraft } = useDraftForm({
    draftKey: `planStep:${step?.id ?? planId}`,
    schema: stepFormSchema,
    initialValues: { text: step?.text ?? '', estMinutes: step?.estMinutes ?? DEFAULT_STEP_MINUTES },
  });

  const submitForm = handleSubmit((values) => {
    if (step) editPlanStep(store, step, values);
    else addPlanStep(store, planId, values);
    clearDraft();
    onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={step ? 'Edit step' : 'New step'}
      footer={<Button label="Save step" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="One small area"
        placeholder="For example, the top of the piano"
        maxCodePoints={MAX_STEP_TEXT_LENGTH}
        enterKeyHint="done"
      />
      <AppText variant="bodyStrong">About how long?</AppText>
      <Controller
        control={form.control}
        name="estMinutes"
        render={({ field }) => (
          <ChipGroup<number>
            label="About how long?"
            options={MINUTES_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </BottomSheet>
  );
}
