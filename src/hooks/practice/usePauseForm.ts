import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecordStore } from '@/hooks/useRecords';
import {
  INITIAL_PAUSE_VALUES,
  PAUSE_STEPS,
  pauseSchema,
  type PauseStep,
  type PauseValues,
} from '@/logic/practice/pause';
import type { RecordOf } from '@/logic/records';
import { saveAcquiringPause } from '@/services/practice/practiceRecords';

export const PAUSE_DRAFT_KEY = 'acquiringPause';

interface PauseFormControls {
  form: UseFormReturn<PauseValues>;
  stepIndex: number;
  step: PauseStep;
  submitStep: () => Promise<void>;
}

export function usePauseForm(
  onSaved: (pause: RecordOf<'acquiringPause'>) => void,
): PauseFormControls {
  const store = useRecordStore();
  const { form, handleSubmit, clearDraft } = useDraftForm({
    draftKey: PAUSE_DRAFT_KEY,
    schema: pauseSchema,
    initialValues: INITIAL_PAUSE_VALUES,
  });
  const stepIndex = useWatch({ control: form.control, name: 'stepIndex' });
  const step = PAUSE_STEPS[stepIndex] ?? PAUSE_STEPS[0];

  function saveValues(values: PauseValues): void {
    onSaved(saveAcquiringPause(store, values));
    clearDraft();
  }

  async function validateStep(): Promise<boolean> {
    if (step.kind === 'question') return form.trigger(`answers.${step.answerKey}`);
    return step.kind !== 'itemName' || form.trigger('itemName');
  }

  async function submitStep(): Promise<void> {
    if (step.kind === 'choice') {
      await handleSubmit(saveValues)();
    } else if (await validateStep()) {
      form.setValue('stepIndex', stepIndex + 1);
    }
  }

  return { form, stepIndex, step, submitStep };
}
