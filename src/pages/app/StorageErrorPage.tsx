import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/app/CenteredScreen';
import { ErrorState } from '@/components/common/ErrorState';
import { useSessionManager } from '@/hooks/useSession';

export function StorageErrorPage(): ReactElement {
  const sessionManager = useSessionManager();
  return (
    <CenteredScreen>
      <ErrorState
        title="We couldn’t open what you’ve saved"
        message="Nothing has been changed or removed. If trying again doesn’t help, check that your phone has some free space and that Sunpatch is up to date."
        onRetry={() => void sessionManager.loadSession()}
      />
    </CenteredScreen>
  );
}
