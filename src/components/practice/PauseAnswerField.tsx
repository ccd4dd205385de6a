import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ChipGroup } from '@/components/common/ChipGroup';
import { FormTextField } from '@/components/common/FormTextField';
import type { PauseQuestion } from '@/data/practice';
import type { PauseValues } from '@/logic/practice/pause';

interface PauseAnswerFieldProps {
  form: UseFormReturn<PauseValues>;
  question: PauseQuestion;
}

/** A suggested answer fills the text field with one tap, because typing is slow in a shop. */
export function PauseAnswerField({ form, question }: PauseAnswerFieldProps): ReactElement {
  const name = `answers.${question.answerKey}` as const;
  const answer = useWatch({ control: form.control, name });

  function applySuggestion(suggestion: string): void {
    const hasTypedText = answer.trim() !== '' && !question.suggestedAnswers.includes(answer);
    form.setValue(name, hasTypedText ? `${answer}\n${suggestion}` : suggestion);
  }

  return (
    <>
      <ChipGroup
        label="Quick answers"
        options={question.suggestedAnswers.map((value) => ({ value, label: value }))}
        value={answer}
        onChange={applySuggestion}
      />
      <FormTextField
        control={form.control}
        name={name}
        label={question.question}
        hideLabel
        placeholder="Tap an answer, or write your own"
        multiline
        onChangeText={() => form.clearErrors(name)}
      />
    </>
  );
}
