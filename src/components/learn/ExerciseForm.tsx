import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { LeaveDraftButton } from '@/components/common/LeaveDraftButton';
import { QuestionPage } from '@/components/common/QuestionPage';
import { AnswerField } from '@/components/journal/AnswerField';
import { EntryTextField } from '@/components/journal/EntryTextField';
import { HardMoodNotice } from '@/components/journal/HardMoodNotice';
import { MoodField } from '@/components/journal/MoodField';
import type { Exercise, Prompt } from '@/data/modules';
import { useExerciseForm } from '@/hooks/learn/useExerciseForm';
import { getExerciseDraftKey, type ExerciseResult } from '@/services/learn/exercises';

import { BeliefHistory } from './BeliefHistory';
import { QuestionHelp } from './QuestionHelp';
import { TaskInstructions } from './TaskInstructions';

function getStepText(prompt: Prompt | undefined): {
  title: string;
  description: string;
  nextLabel?: string;
} {
  if (!prompt) {
    return {
      title: 'How are you feeling now?',
      description: 'Choose the face that comes closest.',
      nextLabel: 'Save to my journal',
    };
  }
  if (prompt.kind === 'task') {
    return {
      title: prompt.title,
      description: 'Do only as much as feels safe. We’ll keep your place while you try.',
      nextLabel: 'I’ve had a go',
    };
  }
  return { title: prompt.question, description: prompt.hint };
}

interface StepContentProps {
  exercise: Exercise;
  prompt: Prompt | undefined;
}

function StepContent({ exercise, prompt }: StepContentProps): ReactElement {
  if (!prompt) {
    return (
      <>
        <MoodField />
        <EntryTextField isFreeEntry={false} />
        <HardMoodNotice />
      </>
    );
  }
  if (prompt.kind === 'task') return <TaskInstructions task={prompt} />;
  return (
    <>
      <AnswerField question={prompt} hideLabel />
      <QuestionHelp
        narrationText={`${prompt.question} ${prompt.hint}`}
        exampleAuthor={exercise.exampleAuthor}
        questions={[prompt]}
      />
      {prompt.kind === 'rating' && exercise.beliefId !== null && (
        <BeliefHistory beliefId={exercise.beliefId} title="Your earlier ratings" />
      )}
    </>
  );
}

interface ExerciseFormProps {
  exercise: Exercise;
  /** Called for the back action on the first step. */
  onShowIntro: () => void;
  onSaved: (result: ExerciseResult) => void;
}

export function ExerciseForm({ exercise, onShowIntro, onSaved }: ExerciseFormProps): ReactElement {
  const { form, stepIndex, prompt, isRatingMissing, goToPreviousStep, submitStep } =
    useExerciseForm(exercise, onSaved);
  return (
    <FormProvider {...form}>
      <QuestionPage
        {...getStepText(prompt)}
        stepIndex={stepIndex}
        stepCount={exercise.prompts.length + 1}
        onBack={stepIndex === 0 ? onShowIntro : goToPreviousStep}
        onNext={submitStep}
        nextDisabled={isRatingMissing}
        nextLoading={form.formState.isSubmitting}
        headerAction={<LeaveDraftButton draftKey={getExerciseDraftKey(exercise.id)} />}
      >
        <StepContent key={stepIndex} exercise={exercise} prompt={prompt} />
      </QuestionPage>
    </FormProvider>
  );
}
