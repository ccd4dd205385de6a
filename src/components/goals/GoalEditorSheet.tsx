import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { useToast } from '@/components/common/ToastProvider';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecordStore } from '@/hooks/useRecords';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { goalFormSchema, MAX_GOAL_TITLE_LENGTH } from '@/logic/goals/goals';
import { formatWeekdays } from '@/logic/goals/schedules';
import {
  getGoalDraftKey,
  getGoalFormValues,
  saveGoalForm,
  type GoalFormTarget,
} from '@/services/goals/goalForm';

import { RepeatField } from './RepeatField';
import { RoomField } from './RoomField';
import { TitleSuggestions } from './TitleSuggestions';

interface GoalEditorSheetProps {
  visible: boolean;
  target: GoalFormTarget;
  onClose: () => void;
}

export function GoalEditorSheet({ visible, target, onClose }: GoalEditorSheetProps): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const deleteWithUndo = useUndoableDelete();
  const { goal, schedule } = target;
  const { form, handleSubmit, clearDraft } = useDraftForm({
    draftKey: getGoalDraftKey(target),
    schema: goalFormSchema,
    initialValues: getGoalFormValues(target),
  });

  function finishEditing(): void {
    clearDraft();
    onClose();
  }

  const submitForm = handleSubmit((values) => {
    saveGoalForm(store, target, values);
    if (values.weekdays.length > 0) {
      showToast(`Saved. This goal repeats ${formatWeekdays(values.weekdays)}.`);
    }
    finishEditing();
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={goal || schedule ? 'Edit goal' : 'New goal'}
      footer={<Button label="Save goal" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="One small step"
        placeholder="What would you like to do?"
        maxCodePoints={MAX_GOAL_TITLE_LENGTH}
        enterKeyHint="done"
      />
      <TitleSuggestions form={form} />
      <Controller
        control={form.control}
        name="roomId"
        render={({ field }) => <RoomField roomId={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="weekdays"
        render={({ field }) => <RepeatField weekdays={field.value} onChange={field.onChange} />}
      />
      {schedule && (
        <Button
          variant="text"
          icon="trash-outline"
          label="Delete this repeating goal"
          onPress={() => {
            deleteWithUndo('goalSchedule', schedule, 'Repeating goal deleted');
            finishEditing();
          }}
        />
      )}
    </BottomSheet>
  );
}
