import { useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { CenteredScreen } from '@/components/app/CenteredScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useAndroidBack } from '@/components/common/useAndroidBack';
import { SupportContent } from '@/components/support/SupportContent';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  const closeSupport = (): void => setIsSupportOpen(false);
  useAndroidBack(isSupportOpen ? closeSupport : BackHandler.exitApp);

  if (isSupportOpen) {
    return (
      <Screen title="Support" onBack={closeSupport}>
        <SupportContent />
      </Screen>
    );
  }
  return (
    <CenteredScreen>
      <EmptyState
        illustration="lock"
        title="Sunpatch is locked"
        message="Use your face, fingerprint or passcode to open it."
        action={{ label: 'Unlock', icon: 'lock-open', onPress: onUnlock }}
        secondaryAction={{
          label: 'Need support right now?',
          onPress: () => setIsSupportOpen(true),
        }}
      />
    </CenteredScreen>
  );
}
