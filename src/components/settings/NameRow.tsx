import type { ReactElement } from 'react';
import { z } from 'zod';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { ListRow, type ListRowContent } from '@/components/common/ListRow';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSheetState } from '@/hooks/useSheetState';
import { NAME_MAX_LENGTH } from '@/logic/profile';

interface NameRowProps extends ListRowContent {
  name: string;
  draftKey: string;
  schema: z.ZodString;
  onSave: (name: string) => void;
}

export function NameRow(props: NameRowProps): ReactElement {
  const { title, icon, pastel, name } = props;
  const sheet = useSheetState<string>();
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        pastel={pastel}
        caption={name}
        onPress={() => sheet.openSheet(name)}
      />
      <NameSheet
        key={sheet.openCount}
        {...props}
        visible={sheet.isVisible}
        onClose={sheet.closeSheet}
      />
    </>
  );
}

interface NameSheetProps extends NameRowProps {
  visible: boolean;
  onClose: () => void;
}

function NameSheet({
  title,
  name,
  draftKey,
  schema,
  onSave,
  visible,
  onClose,
}: NameSheetProps): ReactElement {
  const { form, handleSubmit, clearDraft } = useDraftForm({
    draftKey,
    schema: z.object({ name: schema }),
    initialValues: { name },
  });
  const submitForm = handleSubmit((values) => {
    onSave(values.name);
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
        hideLabel
        autoCapitalize="words"
        autoCorrect={false}
        maxCodePoints={NAME_MAX_LENGTH}
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
