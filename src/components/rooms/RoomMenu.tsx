import type { ReactElement } from 'react';

import { useToast } from '@/components/common/ToastProvider';
import { useRecordStore } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import type { Room } from '@/logic/rooms/rooms';
import { deleteRoom } from '@/services/rooms/rooms';

import { HeaderMenu } from './HeaderMenu';
import { RoomNameSheet } from './RoomNameSheet';

export function RoomMenu({ room }: { room: Room }): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const nameSheet = useSheetState<void>();

  return (
    <>
      <HeaderMenu
        label="Room options"
        options={[{ label: 'Rename room', icon: 'pencil', onPress: nameSheet.openSheet }]}
        removal={{
          label: 'Delete room',
          title: 'Delete this room?',
          message:
            'Its photos and plans will be removed from your phones and from Sunpatch. You keep the XP and badges you earned.',
          confirmLabel: 'Delete',
          destructive: true,
          onConfirm: () => {
            deleteRoom(store, room.id);
            showToast('Room deleted');
          },
        }}
      />
      <RoomNameSheet
        key={nameSheet.openCount}
        visible={nameSheet.isVisible}
        room={room}
        onSave={(name) => store.updateRecord('room', room.id, { name })}
        onClose={nameSheet.closeSheet}
      />
    </>
  );
}
