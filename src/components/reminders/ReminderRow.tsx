import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { useRecordStore } from '@/hooks/useRecords';
import { PROFILE_ID } from '@/logic/records';
import { DEFAULT_REMINDER_TIME, formatReminderTime } from '@/logic/reminders/reminderTime';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { ReminderTimePicker } from './ReminderTimePicker';

export function ReminderRow(): ReactElement {
  const store = useRecordStore();
  const { reminderTime } = useProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draftTime, setDraftTime] = useState(DEFAULT_REMINDER_TIME);

  function openSheet(): void {
    setDraftTime(reminderTime ?? DEFAULT_REMINDER_TIME);
    setIsSheetVisible(true);
  }

  function saveReminderTime(time: string | null): void {
    store.updateRecord('profile', PROFILE_ID, { reminderTime: time });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title="Daily reminder"
        icon="notifications"
        pastel="butter"
        value={reminderTime === null ? 'Off' : formatReminderTime(reminderTime)}
        onPress={openSheet}
      />
      {reminderTime !== null && <ReminderPermissionNotice />}
      <BottomSheet
        title="Daily reminder"
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Save reminder" onPress={() => saveReminderTime(draftTime)} />}
      >
        <ReminderTimePicker value={draftTime} onChange={setDraftTime} />
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          The reminder never says what Sunpatch is for.
        </AppText>
        {reminderTime !== null && (
          <Button label="Turn reminder off" variant="text" onPress={() => saveReminderTime(null)} />
        )}
      </BottomSheet>
    </>
  );
}
