import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { FormTextField } from '@/components/common/FormTextField';
import { RatingInput } from '@/components/ratings/RatingInput';
import type { Question } from '@/data/modules';
import type { EntryValues } from '@/logic/journal/entryForm';
import { getBaselineRating, parseRating } from '@/logic/ratings';

interface AnswerFieldProps {
  question: Question;
  hideLabel?: boolean;
}

/** The input for one answer. It must be inside a FormProvider of EntryValues. */
export function AnswerField({ question, hideLabel = false }: AnswerFieldProps): ReactElement {
  const { control, clearErrors, setValue } = useFormContext<EntryValues>();
  const answers = useWatch({ control, name: 'answers' });
  const name = `answers.${question.answerKey}` as const;

  if (question.kind === 'text') {
    return (
      <FormTextField
        control={control}
        name={name}
        label={question.question}
        hideLabel={hideLabel}
        placeholder={
          question.isRequired ? 'A few words are enough' : 'Write a little, or leave this one blank'
        }
        multiline
        onChangeText={() => clearErrors(name)}
      />
    );
  }
  return (
    <>
      {!hideLabel && <AppText variant="bodyStrong">{question.question}</AppText>}
      <RatingInput
        scale={question.scale}
        value={parseRating(answers[question.answerKey])}
        baseline={getBaselineRating(question, answers)}
        onChange={(rating) => setValue(name, String(rating))}
      />
    </>
  );
}
