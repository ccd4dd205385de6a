import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { useDraftForm } from '@/hooks/useDraftForm';
import { PRESET_NAME_MAX_LENGTH, presetFormSchema } from '@/logic/relax/presets';

type PresetNameSheetProps = {
  visible: boolean;
  title: string;
  draftKey: string;
  initialName: string;
  hint: string;
  onSave: (name: string) => void;
  onClose: () => void;
};

export function PresetNameSheet({
  visible,
  title,
  draftKey,
  initialName,
  hint,
  onSave,
  onClose,
}: PresetNameSheetProps): ReactElement {
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema: presetFormSchema,
    initialValues: { name: initialName },
  });
  const submitForm = form.handleSubmit(({ name }) => {
    onSave(name);
    clearDraft();
    onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint={hint}
        maxCodePoints={PRESET_NAME_MAX_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
