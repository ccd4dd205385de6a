import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { DeviceOnlyData } from '@/components/settings/DeviceOnlyData';
import { PageIntroduction } from '@/components/settings/PageIntroduction';
import { useDeviceOnlyData } from '@/hooks/settings/useDeviceOnlyData';
import { useMember } from '@/hooks/useMember';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { downloadExport } from '@/services/settings/dataExport';

const DOWNLOAD_FAILURE_MESSAGE =
  'Your copy didn’t finish downloading. Please check your connection and your phone’s free space, then try again in a little while.';

export function ExportPage(): ReactElement {
  const services = useServices();
  const member = useMember();
  const { items } = useDeviceOnlyData();
  // The export syncs pending changes first, so only the rejected ones are omitted.
  const rejectedChanges = items.changes.filter(({ entry }) => entry.syncState === 'rejected');
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  const {
    mutate: exportData,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      setProgress(0);
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const uri = await downloadExport(services, member, { onProgress: setProgress, signal });
      await services.fileSharing.shareFile(uri, 'application/zip');
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  const footer = (
    <>
      {isPending && (
        <>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {`Gathering your things… ${Math.round(progress * 100)}%`}
          </AppText>
          <ProgressBar label="Export progress" progress={progress} />
        </>
      )}
      <Button icon="download" label="Make my copy" loading={isPending} onPress={exportData} />
    </>
  );
  return (
    <Screen title="Export my data" footer={footer}>
      {error && (
        <Notice
          tone="error"
          message={isConnectionError(error) ? getErrorMessage(error) : DOWNLOAD_FAILURE_MESSAGE}
        />
      )}
      <PageIntroduction
        illustration="export"
        title="A copy to keep"
        message="It comes as one ZIP file. Anyone with the file can read it, so save it somewhere private."
      />
      <ListGroup title="In your copy">
        <ListRow
          icon="journal"
          pastel="lilac"
          title="Your journal"
          caption="A page to read or print"
        />
        <ListRow icon="images" pastel="sky" title="Your photos" caption="Every one that you sent" />
        <ListRow
          icon="folder-open"
          pastel="butter"
          title="Everything else"
          caption="Goals, plans, posts and settings"
        />
      </ListGroup>
      <DeviceOnlyData
        items={{ ...items, changes: rejectedChanges }}
        title="Not in your copy"
        message="These stay safely on this phone. They haven’t been sent to Sunpatch, so the file leaves them out."
      />
    </Screen>
  );
}
