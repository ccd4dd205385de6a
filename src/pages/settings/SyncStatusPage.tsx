import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { PageIntroduction } from '@/components/settings/PageIntroduction';
import { formatRejectionMessage, RECORD_LABELS } from '@/components/settings/recordLabels';
import { useChangeCount } from '@/hooks/useChangeCount';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useMember } from '@/hooks/useMember';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { listChanges } from '@/services/sync/pushBatch';
import { lastSyncedAtValue } from '@/services/sync/syncValues';

export function SyncStatusPage(): ReactElement {
  const { sync } = useMember();
  const { isSyncing, error } = useStore(sync.status);
  const lastSyncedAt = useLocalValue(lastSyncedAtValue);
  const pendingCount = useChangeCount('pending');
  const rejectedChanges = useStoreQuery(listChanges, 'rejected');
  const isUpToDate = pendingCount === 0 && rejectedChanges.length === 0;

  return (
    <Screen
      title="Backup and sync"
      footer={
        <Button
          icon="sync"
          label="Sync now"
          loading={isSyncing}
          onPress={() => void sync.retryRejectedRecords()}
        />
      }
    >
      {error !== null && (
        <Notice
          tone={isConnectionError(error) ? 'offline' : 'error'}
          message={getErrorMessage(error)}
        />
      )}
      <PageIntroduction
        illustration={isUpToDate ? 'otherPhone' : 'offline'}
        title={isUpToDate ? 'Your changes are backed up' : 'Saved on this phone'}
        message="Sunpatch saves here first, then copies your changes to your account whenever you’re online."
      />
      <ListGroup>
        {lastSyncedAt && <LastSyncedRow lastSyncedAt={lastSyncedAt} />}
        <ListRow title="Changes waiting" value={String(pendingCount)} />
      </ListGroup>
      {rejectedChanges.length > 0 && (
        <ListGroup
          title="Couldn’t be backed up"
          footnote="These stay on this phone. Editing one, or tapping Sync now, sends it again."
        >
          {rejectedChanges.map(({ type, entry }) => (
            <ListRow
              key={type + entry.record.id}
              title={`A ${RECORD_LABELS[type]}`}
              caption={formatRejectionMessage(entry.rejectionMessage ?? '')}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

function LastSyncedRow({ lastSyncedAt }: { lastSyncedAt: string }): ReactElement {
  return <ListRow title="Last synced" value={useRelativeTime(lastSyncedAt)} />;
}
