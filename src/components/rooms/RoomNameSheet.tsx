import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { FormTextField } from '@/components/common/FormTextField';
import { ChipField } from '@/components/goals/ChipField';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { type Room, ROOM_NAME_MAX_LENGTH, roomFormSchema } from '@/logic/rooms/rooms';

const SUGGESTED_NAMES = ['Living room', 'Bedroom', 'Kitchen', 'Hallway', 'Bathroom', 'Spare room'];

interface RoomNameSheetProps {
  visible: boolean;
  /** The room to rename. Omit it to add a room. */
  room?: Room;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function RoomNameSheet({
  visible,
  room,
  onSubmit,
  onClose,
}: RoomNameSheetProps): ReactElement {
  const usedNames = useRecords('room').map(({ name }) => name.toLowerCase());
  const suggestedNames = SUGGESTED_NAMES.filter((name) => !usedNames.includes(name.toLowerCase()));
  const { form, handleSubmit, clearDraft } = useDraftForm({
    draftKey: `room:${room?.id ?? 'new'}`,
    schema: roomFormSchema,
    initialValues: { name: room?.name ?? '' },
  });

  const submitForm = handleSubmit(({ name }) => {
    clearDraft();
    onClose();
    onSubmit(name);
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={room ? 'Rename room' : 'New room'}
      footer={<Button label="Save room" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Room name"
        placeholder="A room, or just one corner"
        maxCodePoints={ROOM_NAME_MAX_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {!room && suggestedNames.length > 0 && (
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
