import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FormTextField } from '@/components/common/FormTextField';
import { LeaveDraftButton } from '@/components/common/LeaveDraftButton';
import { navigateBack } from '@/components/common/navigateBack';
import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { QuestionPage } from '@/components/common/QuestionPage';
import { LessonIllustration } from '@/components/learn/illustrations/LessonIllustration';
import { RatingInput } from '@/components/ratings/RatingInput';
import { RATING_SCALES } from '@/data/modules';
import { PAUSE_DRAFT_KEY, usePauseForm } from '@/hooks/practice/usePauseForm';
import { PAUSE_STEPS } from '@/logic/practice/pause';
import type { RecordOf } from '@/logic/records';
import { spacing } from '@/theme/tokens';

import { CHOICE_APPEARANCES } from './choiceAppearance';
import { PauseAnswerField } from './PauseAnswerField';
import { PauseWait } from './PauseWait';

const CHOICE_OPTIONS = [
  { value: 'left', title: 'I’ll leave it' },
  { value: 'acquired', title: 'I’ll take it home' },
] as const;

interface PauseFormProps {
  onSaved: (pause: RecordOf<'acquiringPause'>) => void;
}

export function PauseForm({ onSaved }: PauseFormProps): ReactElement {
  const { form, stepIndex, step, submitStep } = usePauseForm(onSaved);
  const [itemName, urgeBefore, urgeAfter, choice] = useWatch({
    control: form.control,
    name: ['itemName', 'urgeBefore', 'urgeAfter', 'choice'],
  });
  const stepProps = {
    stepIndex,
    stepCount: PAUSE_STEPS.length,
    description: `You’re thinking about: ${itemName.trim()}`,
    headerAction: <LeaveDraftButton draftKey={PAUSE_DRAFT_KEY} />,
    onBack: stepIndex === 0 ? navigateBack : () => form.setValue('stepIndex', stepIndex - 1),
    onNext: submitStep,
  };

  switch (step.kind) {
    case 'itemName':
      return (
        <QuestionPage
          {...stepProps}
          title="What’s caught your eye?"
          description="Let’s take two minutes over it. The choice stays yours."
        >
          <FormTextField
            control={form.control}
            name="itemName"
            label="Name the thing"
            placeholder="A blue teapot"
            enterKeyHint="next"
            onSubmitEditing={submitStep}
            onChangeText={() => form.clearErrors('itemName')}
          />
          <View style={styles.illustration}>
            <LessonIllustration moduleId="pausing-before-things-come-in" />
          </View>
        </QuestionPage>
      );
    case 'urgeBefore':
      return (
        <QuestionPage
          {...stepProps}
          title="How strong is the urge to have it?"
          nextDisabled={urgeBefore === null}
        >
          <RatingInput
            scale={RATING_SCALES.urge}
            value={urgeBefore}
            onChange={(rating) => form.setValue('urgeBefore', rating)}
          />
        </QuestionPage>
      );
    case 'question':
      return (
        <QuestionPage {...stepProps} title={step.question}>
          <PauseAnswerField key={step.answerKey} form={form} question={step} />
        </QuestionPage>
      );
    case 'wait':
      return <PauseWait {...stepProps} />;
    case 'urgeAfter':
      return (
        <QuestionPage
          {...stepProps}
          title="How strong is the urge now?"
          nextDisabled={urgeAfter === null}
        >
          <RatingInput
            scale={RATING_SCALES.urge}
            value={urgeAfter}
            baseline={urgeBefore}
            onChange={(rating) => form.setValue('urgeAfter', rating)}
          />
        </QuestionPage>
      );
    case 'choice':
      return (
        <QuestionPage
          {...stepProps}
          title="What would you like to do?"
          nextLabel="Save"
          nextDisabled={choice === null}
          nextLoading={form.formState.isSubmitting}
        >
          <OptionGroup label="Your choice" gap="md">
            {CHOICE_OPTIONS.map(({ value, title }) => (
              <OptionCard
                key={value}
                {...CHOICE_APPEARANCES[value]}
                title={title}
                selected={choice === value}
                onPress={() => form.setValue('choice', value)}
              />
            ))}
          </OptionGroup>
          <AppText color="onSurfaceVariant" align="center">
            Either answer is fine. The pause was the practice.
          </AppText>
        </QuestionPage>
      );
  }
}

const styles = StyleSheet.create({
  illustration: { marginTop: spacing.sm },
});
