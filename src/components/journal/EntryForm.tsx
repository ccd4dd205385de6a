import { useEffect, useRef, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import type { ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { useToast } from '@/components/common/ToastProvider';
import type { Exercise } from '@/data/modules';
import { useDraftForm } from '@/hooks/useDraftForm';
import { createEntrySchema, UNSELECTED_MOOD, type EntryValues } from '@/logic/journal/entryForm';
import { listQuestions } from '@/logic/learn/exercises';

import { AnswerField } from './AnswerField';
import { DraftStatus } from './DraftStatus';
import { EntryTextField } from './EntryTextField';
import { HardMoodNotice } from './HardMoodNotice';
import { MoodField } from './MoodField';

interface EntryFormProps {
  title: string;
  draftKey: string;
  initialValues: EntryValues;
  exercise?: Exercise;
  /** A mood that the member has just chosen, which replaces the mood of an older draft. */
  selectedMood?: number;
  onSave: (values: EntryValues) => void;
}

export function EntryForm({
  title,
  draftKey,
  initialValues,
  exercise,
  selectedMood = UNSELECTED_MOOD,
  onSave,
}: EntryFormProps): ReactElement {
  const { showToast } = useToast();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const { form, handleSubmit, clearDraft } = useDraftForm<EntryValues>({
    draftKey,
    schema: createEntrySchema(exercise),
    initialValues,
  });
  const { isSubmitting, isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (selectedMood !== UNSELECTED_MOOD) {
      form.setValue('mood', selectedMood);
    }
  }, [form, selectedMood]);

  function closeForm(): void {
    clearDraft();
    navigateBack();
  }

  function saveValues(values: EntryValues): void {
    onSave(values);
    showToast('Saved to your journal');
    closeForm();
  }

  // An invalid text field scrolls into view by taking focus, which the mood picker cannot do.
  function scrollToMoodError(errors: FieldErrors<EntryValues>): void {
    if (errors.mood) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        scrollRef={scrollRef}
        footer={
          <Button
            label="Save"
            loading={isSubmitting || isSubmitSuccessful}
            onPress={() => handleSubmit(saveValues, scrollToMoodError)()}
          />
        }
      >
        <AppText variant="heading" role="heading">
          {exercise?.title ?? 'How are you feeling?'}
        </AppText>
        <MoodField />
        {listQuestions(exercise).map((question) => (
          <AnswerField key={question.answerKey} question={question} />
        ))}
        <EntryTextField isFreeEntry={!exercise} />
        <HardMoodNotice />
        <DraftStatus draftKey={draftKey} onDiscard={closeForm} />
      </Screen>
    </FormProvider>
  );
}
