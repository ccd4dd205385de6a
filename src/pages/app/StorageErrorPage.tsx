import type { ReactElement } from 'react';

import { BlockingScreen } from '@/components/app/BlockingScreen';
import { ErrorState } from '@/components/common/ErrorState';
import { useSessionManager } from '@/hooks/useSession';
import type { StorageOperation } from '@/services/session/sessionManager';

const FAILURE_TEXTS: Record<StorageOperation, { title: string; message: string }> = {
  read: {
    title: 'We couldn’t open what you’ve saved',
    message:
      'Nothing has been changed or removed. If trying again doesn’t help, check that your phone has some free space and that Sunpatch is up to date.',
  },
  wipe: {
    title: 'We couldn’t finish signing you out',
    message:
      'Some of your things may still be on this phone. If trying again doesn’t help, uninstalling Sunpatch removes them too.',
  },
};

export function StorageErrorPage({ operation }: { operation: StorageOperation }): ReactElement {
  const sessionManager = useSessionManager();
  return (
    <BlockingScreen>
      <ErrorState {...FAILURE_TEXTS[operation]} onRetry={() => void sessionManager.loadSession()} />
    </BlockingScreen>
  );
}
