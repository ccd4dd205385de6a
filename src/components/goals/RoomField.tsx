import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipField } from '@/components/common/ChipField';
import { useRecords } from '@/hooks/useRecords';
import { sortBy } from '@/logic/collections';

interface RoomFieldProps {
  roomId: string | null;
  onChange: (roomId: string | null) => void;
}

export function RoomField({ roomId, onChange }: RoomFieldProps): ReactNode {
  const rooms = sortBy(useRecords('room'), (room) => room.createdAt);
  if (rooms.length === 0) return null;
  return (
    <ChipField label="Room (optional)">
      {rooms.map((room) => (
        <Chip
          key={room.id}
          label={room.name}
          selected={room.id === roomId}
          onPress={() => onChange(room.id === roomId ? null : room.id)}
        />
      ))}
    </ChipField>
  );
}
