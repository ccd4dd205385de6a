import type { ReactElement } from 'react';

import { NameSheet } from '@/components/common/NameSheet';
import { useRecords } from '@/hooks/useRecords';
import { MAX_ROOM_NAME_LENGTH, roomNameSchema, type Room } from '@/logic/rooms/rooms';

const SUGGESTED_NAMES = ['Living room', 'Bedroom', 'Kitchen', 'Hallway', 'Bathroom', 'Spare room'];

interface RoomNameSheetProps {
  visible: boolean;
  /** The room to rename. Omit it to add a room. */
  room?: Room;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RoomNameSheet({
  visible,
  room,
  onSave,
  onClose,
}: RoomNameSheetProps): ReactElement {
  const usedNames = useRecords('room').map(({ name }) => name.toLowerCase());
  const suggestedNames = SUGGESTED_NAMES.filter((name) => !usedNames.includes(name.toLowerCase()));

  return (
    <NameSheet
      visible={visible}
      title={room ? 'Rename room' : 'New room'}
      fieldLabel="Room name"
      saveLabel="Save room"
      placeholder="A room, or just one corner"
      suggestedNames={room ? [] : suggestedNames}
      selectTextOnFocus={false}
      draftKey={`room:${room?.id ?? 'new'}`}
      initialName={room?.name ?? ''}
      schema={roomNameSchema}
      maxCodePoints={MAX_ROOM_NAME_LENGTH}
      onSave={onSave}
      onClose={onClose}
    />
  );
}
