import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { useToast } from '@/components/common/ToastProvider';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useRecordStore } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { isAppLockEnabledValue, requestUnlock } from '@/services/appLock/appLock';

export function AppLockRow(): ReactElement {
  const store = useRecordStore();
  const { screenLock } = useServices();
  const { showToast } = useToast();
  const isEnabled = useLocalValue(isAppLockEnabledValue);

  async function setAppLock(shouldEnable: boolean): Promise<void> {
    if (shouldEnable && !(await screenLock.isEnrolled())) {
      showToast('To use app lock, first set a passcode in your phone’s own settings.');
    } else if (await requestUnlock(screenLock)) {
      store.setLocalValue(isAppLockEnabledValue, shouldEnable);
    }
  }

  return (
    <SwitchRow
      icon="lock-closed"
      pastel="mint"
      title="App lock"
      caption="Open with your face, fingerprint or passcode"
      value={isEnabled}
      onValueChange={setAppLock}
    />
  );
}
