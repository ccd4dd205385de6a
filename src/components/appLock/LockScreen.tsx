import type { ReactElement } from 'react';

import { BlockingScreen } from '@/components/app/BlockingScreen';
import { EmptyState } from '@/components/common/EmptyState';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  return (
    <BlockingScreen>
      <EmptyState
        illustration="lock"
        title="Sunpatch is locked"
        message="Use your face, fingerprint or passcode to open it."
        action={{ label: 'Unlock', icon: 'lock-open', onPress: onUnlock }}
      />
    </BlockingScreen>
  );
}
