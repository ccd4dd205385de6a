import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RoomPhotoImage } from '@/components/rooms/RoomPhotoImage';
import { RoomPhotoViewer } from '@/components/rooms/RoomPhotoViewer';
import { SeverityPill } from '@/components/rooms/SeverityPill';
import { usePhotoLabels } from '@/hooks/rooms/usePhotoLabels';
import { clampValue } from '@/logic/numbers';
import type { PhotoComparison } from '@/logic/rooms/photos';
import { spacing } from '@/theme/tokens';

interface SideBySideProps {
  comparison: PhotoComparison;
}

export function SideBySide({ comparison: { before, after } }: SideBySideProps): ReactElement {
  const { formatPhotoTitle } = usePhotoLabels();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = [{ ...before, kind: 'before' } as const, after];
  const aspectRatio = clampValue(after.width / after.height, 3 / 4, 4 / 3);

  return (
    <View style={styles.row}>
      {photos.map((photo, photoIndex) => (
        <Card
          key={photo.id}
          padded={false}
          onPress={() => setViewerIndex(photoIndex)}
          style={styles.column}
        >
          <View style={{ aspectRatio }}>
            <RoomPhotoImage photo={photo} variant="thumbnail" />
          </View>
          <View style={styles.caption}>
            <AppText variant="captionStrong">{formatPhotoTitle(photo)}</AppText>
            {photo.severity !== null && <SeverityPill severity={photo.severity} />}
          </View>
        </Card>
      ))}
      <RoomPhotoViewer photos={photos} index={viewerIndex} onIndexChange={setViewerIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  caption: { alignItems: 'flex-start', gap: spacing.xs, padding: 10 },
});
