import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppLockRow } from '@/components/appLock/AppLockRow';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { BlockedMembersRow } from '@/components/community/BlockedMembersRow';
import { FaceBlurRow } from '@/components/community/FaceBlurRow';
import { NarrationRow } from '@/components/narration/NarrationRow';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { ProfileGroup } from '@/components/settings/ProfileGroup';
import { SignOutOthersRow } from '@/components/settings/SignOutOthersRow';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { useChangeCount } from '@/hooks/useChangeCount';
import { useMember } from '@/hooks/useMember';

export function SettingsPage(): ReactElement {
  const { email } = useMember();
  const unsyncedCount = useChangeCount('pending') + useChangeCount('rejected');
  return (
    <Screen title="Settings">
      <ProfileGroup />
      <ListGroup title="Each day">
        <ReminderRow />
        <NarrationRow />
        <ThemeRow />
      </ListGroup>
      <ListGroup title="Privacy">
        <AppLockRow />
        <FaceBlurRow />
        <BlockedMembersRow />
        <ListRow
          icon="eye"
          pastel="butter"
          title="Who can see what"
          onPress={() => router.navigate('/settings/privacy')}
        />
      </ListGroup>
      <ListGroup title="Your data">
        <ListRow
          icon="cloud-done"
          pastel="sky"
          title="Backup and sync"
          value={unsyncedCount > 0 ? `${unsyncedCount} waiting` : 'Up to date'}
          onPress={() => router.navigate('/settings/sync')}
        />
        <ListRow
          icon="download"
          pastel="mint"
          title="Export my data"
          onPress={() => router.navigate('/settings/export')}
        />
      </ListGroup>
      <ListGroup title="Account" footnote={`Signed in as ${email}`}>
        <ListRow
          icon="log-out"
          title="Sign out"
          onPress={() => router.navigate('/settings/sign-out')}
        />
        <SignOutOthersRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
