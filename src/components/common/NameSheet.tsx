import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { useDraftForm } from '@/hooks/useDraftForm';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipField } from './ChipField';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface NameSheetProps extends Pick<
  TextFieldProps,
  | 'hint'
  | 'placeholder'
  | 'selectTextOnFocus'
  | 'hideLabel'
  | 'maxCodePoints'
  | 'autoCapitalize'
  | 'autoCorrect'
> {
  visible: boolean;
  title: string;
  fieldLabel?: string;
  saveLabel?: string;
  suggestedNames?: readonly string[];
  draftKey: string;
  initialName: string;
  schema: z.ZodType<string>;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** A sheet that edits one name. It reads `initialName` on mount, so give each opening a new `key`. */
export function NameSheet({
  visible,
  title,
  fieldLabel = 'Name',
  saveLabel = 'Save',
  suggestedNames = [],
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
      footer={<Button label={saveLabel} onPress={submitForm} />}
    >
      <FormTextField
        selectTextOnFocus
        {...fieldProps}
        control={form.control}
        name="name"
        label={fieldLabel}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {suggestedNames.length > 0 && (
        <ChipField label="Or pick one">
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => form.setValue('name', name, { shouldValidate: true })}
            />
          ))}
        </ChipField>
      )}
    </BottomSheet>
  );
}
