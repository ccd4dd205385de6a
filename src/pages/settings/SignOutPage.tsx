import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { DeviceOnlyData } from '@/components/settings/DeviceOnlyData';
import { PageIntroduction } from '@/components/settings/PageIntroduction';
import { useDeviceOnlyData } from '@/hooks/settings/useDeviceOnlyData';
import { useMember } from '@/hooks/useMember';
import { useSessionManager } from '@/hooks/useSession';

export function SignOutPage(): ReactElement {
  const member = useMember();
  const sessionManager = useSessionManager();
  const { isLoaded, isEmpty } = useDeviceOnlyData();
  useEffect(() => void member.sync.syncRecords(), [member]);

  const footer = (
    <>
      <Button
        variant={isEmpty ? 'primary' : 'destructive'}
        label={isEmpty ? 'Sign out of this phone' : 'Sign out and lose these'}
        disabled={!isLoaded}
        onPress={() => void sessionManager.signOut(member)}
      />
      <Button variant="text" label="Stay signed in" onPress={navigateBack} />
    </>
  );
  return (
    <Screen title="Sign out" footer={footer}>
      <DeviceOnlyData message="Signing out now would remove these for good. To keep them, go online so that changes can sync, finish any drafts, and save any photos." />
      <PageIntroduction
        illustration="otherPhone"
        title="Your account will be waiting"
        message="Signing out clears your things and reminders from this phone. Everything that’s backed up returns when you sign in again."
      />
    </Screen>
  );
}
