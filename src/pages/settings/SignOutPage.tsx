import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { DeviceOnlyData } from '@/components/settings/DeviceOnlyData';
import { PageIntroduction } from '@/components/settings/PageIntroduction';
import { useDeviceOnlyData, type DeviceOnlyItems } from '@/hooks/settings/useDeviceOnlyData';
import { useMember } from '@/hooks/useMember';
import { useSessionManager } from '@/hooks/useSession';

function createWarning({ changes, draftKeys, photos }: DeviceOnlyItems): string {
  const sentences = ['Signing out now would remove these for good.'];
  if (changes.length > 0) sentences.push('Go online first to back up your changes.');
  if (draftKeys.length > 0) sentences.push('Finish anything you’d like to keep.');
  if (photos.length > 0) sentences.push('You can save your photos below.');
  return sentences.join(' ');
}

export function SignOutPage(): ReactElement {
  const member = useMember();
  const sessionManager = useSessionManager();
  const { items, isLoaded, isEmpty } = useDeviceOnlyData();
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
      <DeviceOnlyData items={items} title="Only on this phone" message={createWarning(items)} />
      <PageIntroduction
        illustration="otherPhone"
        title="Your account will be waiting"
        message="Signing out clears your things and reminders from this phone. Everything that’s backed up returns when you sign in again."
      />
    </Screen>
  );
}
