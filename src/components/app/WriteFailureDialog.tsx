import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useMember } from '@/hooks/useMember';

export const WRITE_FAILURE_TITLE = 'Your phone couldn’t save that';
export const WRITE_FAILURE_MESSAGE =
  'Its storage may be full. What you typed is still here. Please leave Sunpatch open, free up a little space, then try again.';

/** Opens once per period of failed writes. Home shows a notice for the rest of that period. */
export function WriteFailureDialog(): ReactNode {
  const { persister } = useMember();
  const hasWriteFailed = useStore(persister.status, (status) => status.hasWriteFailed);
  return hasWriteFailed && <RetryDialog onRetry={() => void persister.flushChanges()} />;
}

function RetryDialog({ onRetry }: { onRetry: () => void }): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmDialog
      visible={isVisible}
      title={WRITE_FAILURE_TITLE}
      message={WRITE_FAILURE_MESSAGE}
      confirmLabel="Try again"
      cancelLabel="Not now"
      onConfirm={onRetry}
      onCancel={() => setIsVisible(false)}
    />
  );
}
