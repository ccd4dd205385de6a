import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { WRITE_FAILURE_MESSAGE, WRITE_FAILURE_TITLE } from '@/components/app/WriteFailureDialog';
import { Notice } from '@/components/common/Notice';
import { useChangeCount } from '@/hooks/useChangeCount';
import { useMember } from '@/hooks/useMember';
import { formatCount } from '@/logic/formatting';

/** Reports changes that the device could not write or that the server rejected. */
export function StorageNotices(): ReactElement {
  const { persister } = useMember();
  const hasWriteFailed = useStore(persister.status, (status) => status.hasWriteFailed);
  const rejectedCount = useChangeCount('rejected');
  return (
    <>
      {hasWriteFailed && (
        <Notice
          tone="error"
          title={WRITE_FAILURE_TITLE}
          message={WRITE_FAILURE_MESSAGE}
          action={{ label: 'Save now', onPress: () => void persister.flushChanges() }}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          message={`${formatCount(rejectedCount, 'change is', 'changes are')} saved on this phone, but couldn’t be backed up.`}
          action={{ label: 'See details', onPress: () => router.navigate('/settings/sync') }}
        />
      )}
    </>
  );
}
