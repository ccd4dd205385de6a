import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useRecordStore } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { describePreferences } from '@/logic/rooms/preferences';
import type { PlanPreferences, Room } from '@/logic/rooms/rooms';

import { PreferencesSheet } from './PreferencesSheet';

interface PreferencesRowProps {
  room: Room;
  onSaved?: () => void;
}

/** Shows the room's plan preferences and opens their editor. */
export function PreferencesRow({ room, onSaved }: PreferencesRowProps): ReactElement {
  const store = useRecordStore();
  const sheet = useSheetState<void>();

  function savePreferences(planPreferences: PlanPreferences): void {
    store.updateRecord('room', room.id, { planPreferences });
    sheet.closeSheet();
    onSaved?.();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="options"
          pastel="lilac"
          title="Tailor my plan"
          caption={describePreferences(room.planPreferences) || 'Optional, and only a few taps'}
          onPress={sheet.openSheet}
        />
      </ListGroup>
      <PreferencesSheet
        key={sheet.openCount}
        visible={sheet.isVisible}
        initialPreferences={room.planPreferences}
        onSave={savePreferences}
        onClose={sheet.closeSheet}
      />
    </>
  );
}
