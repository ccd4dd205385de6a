import { useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import type { Exercise, Prompt } from '@/data/modules';
import { useCompletionFeedback } from '@/hooks/useCompletion';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecordStore } from '@/hooks/useRecords';
import {
  createEmptyAnswers,
  createExerciseSchema,
  UNSELECTED_MOOD,
  type ExerciseValues,
} from '@/logic/journal/entryForm';
import { listQuestions } from '@/logic/learn/exercises';
import { getExerciseDraftKey, saveExercise, type ExerciseResult } from '@/services/learn/exercises';

interface ExerciseFormControls {
  form: UseFormReturn<ExerciseValues>;
  stepIndex: number;
  /** Undefined on the last step, which asks for the mood. */
  prompt: Prompt | undefined;
  /** True on a rating step that has no rating yet. */
  isRatingMissing: boolean;
  goToPreviousStep: () => void;
  submitStep: () => Promise<void>;
}

export function useExerciseForm(
  exercise: Exercise,
  onSaved: (result: ExerciseResult) => void,
): ExerciseFormControls {
  const store = useRecordStore();
  const playCompletionFeedback = useCompletionFeedback();
  const { form, handleSubmit, clearDraft } = useDraftForm<ExerciseValues>({
    draftKey: getExerciseDraftKey(exercise.id),
    schema: createExerciseSchema(exercise),
    initialValues: {
      stepIndex: 0,
      mood: UNSELECTED_MOOD,
      answers: createEmptyAnswers(listQuestions(exercise)),
      text: '',
    },
  });
  const [stepIndex, answers] = useWatch({ control: form.control, name: ['stepIndex', 'answers'] });
  const prompt = exercise.prompts[stepIndex];

  function saveValues(values: ExerciseValues): void {
    const result = saveExercise(store, exercise, values);
    clearDraft();
    if (result.isFirstCompletion) {
      playCompletionFeedback('exercise');
    }
    onSaved(result);
  }

  /** An earlier step can be invalid if an app update added a question after the draft began. */
  function goToFirstInvalidStep(errors: FieldErrors<ExerciseValues>): void {
    const invalidStepIndex = exercise.prompts.findIndex(
      (candidate) => candidate.kind !== 'task' && errors.answers?.[candidate.answerKey],
    );
    if (invalidStepIndex !== -1) {
      form.setValue('stepIndex', invalidStepIndex);
    }
  }

  async function submitStep(): Promise<void> {
    if (!prompt) {
      await handleSubmit(saveValues, goToFirstInvalidStep)();
    } else if (prompt.kind !== 'text' || (await form.trigger(`answers.${prompt.answerKey}`))) {
      form.setValue('stepIndex', stepIndex + 1);
    }
  }

  return {
    form,
    stepIndex,
    prompt,
    isRatingMissing: prompt?.kind === 'rating' && !answers[prompt.answerKey],
    goToPreviousStep: () => form.setValue('stepIndex', stepIndex - 1),
    submitStep,
  };
}
