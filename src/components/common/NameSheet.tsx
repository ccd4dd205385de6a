import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { useDraftForm } from '@/hooks/useDraftForm';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

type NameSheetProps = Pick<
  TextFieldProps,
  'hint' | 'hideLabel' | 'maxCodePoints' | 'autoCapitalize' | 'autoCorrect'
> & {
  visible: boolean;
  title: string;
  draftKey: string;
  initialName: string;
  schema: z.ZodType<string>;
  onSave: (name: string) => void;
  onClose: () => void;
};

/** A sheet that edits one name. It reads `initialName` on mount, so give each opening a new `key`. */
export function NameSheet({
  visible,
  title,
  draftKey,
  initialName,
  schema,
  onSave,
  onClose,
  ...fieldProps
}: NameSheetProps): ReactElement {
  const { form, handleSubmit, clearDraft } = useDraftForm({
    draftKey,
    schema: z.object({ name: schema }),
    initialValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => {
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
        {...fieldProps}
        control={form.control}
        name="name"
        label="Name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
