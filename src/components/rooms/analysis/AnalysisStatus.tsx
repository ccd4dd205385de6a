import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import type { ListRowContent } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowText } from '@/components/common/RowText';
import { CONSENT_MESSAGE, CONSENT_TITLE } from '@/components/rooms/capture/consentText';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsPhotoAvailable } from '@/hooks/rooms/useIsPhotoAvailable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecordStore } from '@/hooks/useRecords';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { photoQueueStatus } from '@/services/rooms/photoQueueStatus';
import { requestAnalysis } from '@/services/rooms/roomPhotos';
import { spacing } from '@/theme/tokens';

const FAILURE_MESSAGES: Record<string, string> = {
  analysis_failed: 'We couldn’t read that photo. It’s saved, so you can try again.',
  service_unavailable:
    'Sunpatch isn’t available right now. Your photo is saved, so you can try again.',
  analysis_timeout: 'That took longer than it should. Your photo is saved, so you can try again.',
  analysis_limit_reached: 'That’s all the analyses for today. Your photo is saved for tomorrow.',
  corrupt_image: 'The photo was incomplete when it reached us. Try again, or take a new one.',
  unsupported_image: 'We couldn’t open that file as a photo. A new photo should work.',
  payload_too_large: 'The photo is too large to send. It’s saved, and you can rate it yourself.',
  upload_limit_reached: 'That’s all the uploads for today. Your photo is saved for tomorrow.',
};
const DEFAULT_FAILURE_MESSAGE =
  'Something went wrong on our side. Your photo is saved, so you can try again.';
// The rest of the bar represents the analysis, which reports no progress.
const UPLOAD_PROGRESS_SHARE = 0.8;

function StatusRow({ icon, pastel, title, caption }: Required<ListRowContent>): ReactElement {
  useAnnouncement(useIsFocused() ? title : undefined);
  return (
    <View style={styles.row}>
      <IconTile icon={icon} pastel={pastel} />
      <RowText title={title} caption={caption} />
    </View>
  );
}

interface AnalysisStatusProps {
  photo: RoomPhoto;
  onRate: () => void;
}

/** The state of a photo that has no severity, with the actions that lead to one. */
export function AnalysisStatus({ photo, onRate }: AnalysisStatusProps): ReactElement {
  const store = useRecordStore();
  const isOnline = useIsOnline();
  const canAnalyse = useIsPhotoAvailable(photo);
  const uploadProgress = useStore(photoQueueStatus, ({ upload }) =>
    upload?.photoId === photo.id ? upload.progress : 0,
  );
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  function startAnalysis(): void {
    setIsConsentVisible(false);
    requestAnalysis(store, photo.id, isOnline);
  }

  if (!canAnalyse) {
    return (
      <>
        <StatusRow
          icon="phone-portrait"
          pastel="lilac"
          title="Not rated yet"
          caption="Analyse it from the phone that took it, or rate it here."
        />
        <Button label="Rate it myself" variant="secondary" onPress={onRate} />
      </>
    );
  }
  if (photo.analysisStatus === 'pending' || uploadProgress > 0) {
    const sentFraction = photo.mediaId === null ? uploadProgress : 1;
    const title = sentFraction < 1 ? 'Sending your photo…' : 'Looking at your room…';
    return (
      <>
        <StatusRow
          icon="sparkles"
          pastel="butter"
          title={title}
          caption="Take a slow breath. You can leave this screen if you like."
        />
        <ProgressBar label={title} progress={Math.max(0.1, sentFraction * UPLOAD_PROGRESS_SHARE)} />
      </>
    );
  }
  if (photo.analysisStatus === 'queued_offline') {
    return (
      <>
        <StatusRow
          icon="cloud-offline"
          pastel="sky"
          title="Analysis needs a connection; photo saved to try later"
          caption={
            isOnline
              ? 'We can’t reach Sunpatch just now, and will keep trying for you.'
              : 'It will start by itself when you’re back online.'
          }
        />
        <Button label="Rate it myself" variant="text" onPress={onRate} />
      </>
    );
  }
  if (photo.analysisStatus === 'failed') {
    const caption = FAILURE_MESSAGES[photo.analysisErrorCode ?? ''] ?? DEFAULT_FAILURE_MESSAGE;
    return (
      <>
        <StatusRow
          icon="refresh"
          pastel="peach"
          title="The analysis didn’t finish"
          caption={caption}
        />
        <Button label="Try again" onPress={startAnalysis} />
        <Button label="Rate it myself" variant="text" onPress={onRate} />
      </>
    );
  }
  return (
    <>
      <StatusRow
        icon="lock-closed"
        pastel="mint"
        title="Kept on your phone"
        caption="This photo is not sent to Sunpatch. You can still rate it yourself."
      />
      <Button label="Rate it myself" onPress={onRate} />
      <Button label="Analyse it instead" variant="text" onPress={() => setIsConsentVisible(true)} />
      <ConfirmDialog
        visible={isConsentVisible}
        title={CONSENT_TITLE}
        message={CONSENT_MESSAGE}
        confirmLabel="Yes, analyse it"
        onConfirm={startAnalysis}
        onCancel={() => setIsConsentVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
});
