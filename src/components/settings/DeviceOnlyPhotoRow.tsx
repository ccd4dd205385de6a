import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { useToast } from '@/components/common/ToastProvider';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { useProfile } from '@/hooks/useProfile';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { formatShortDateWithYear, getLocalDate } from '@/logic/dates';
import { getErrorMessage } from '@/services/api/errors';
import type { DeviceOnlyPhoto } from '@/services/photos/deviceOnlyPhotos';
import { radii } from '@/theme/tokens';

export function DeviceOnlyPhotoRow({ photo, uri }: DeviceOnlyPhoto): ReactElement {
  const { fileSharing } = useServices();
  const { showToast } = useToast();
  const roomName = useRecord('room', photo.roomId)?.name ?? 'Room';
  const dateText = formatShortDateWithYear(getLocalDate(photo.takenAt, useProfile().timezone));
  const sharingMutation = useMutation({
    mutationFn: () => fileSharing.shareFile(uri, 'image/jpeg'),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <ListRow
      title={roomName}
      caption={dateText}
      leading={
        <View style={styles.thumbnail}>
          <PhotoImage source={uri} />
        </View>
      }
      trailing={
        <Button
          variant="tonal"
          label="Save"
          aria-label={`Save photo of ${roomName} from ${dateText}`}
          onPress={sharingMutation.mutate}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.sm, overflow: 'hidden' },
});
