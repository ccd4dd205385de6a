import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { usePhotoLabels } from '@/hooks/rooms/usePhotoLabels';
import { formatCount } from '@/logic/formatting';
import { getPhotoPath } from '@/logic/rooms/paths';
import { PHOTO_KIND_LABELS, type RoomPhoto } from '@/logic/rooms/photos';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { RoomPhotoImage } from './RoomPhotoImage';
import { SeverityPill } from './SeverityPill';

export function PhotoTimeline({ timeline }: { timeline: readonly RoomPhoto[] }): ReactElement {
  const styles = useStyles();
  const { formatPhotoDate } = usePhotoLabels();

  function renderPhoto(photo: RoomPhoto): ReactElement {
    return (
      <Card padded={false} onPress={() => router.navigate(getPhotoPath(photo))}>
        <View style={styles.thumbnail}>
          <RoomPhotoImage photo={photo} variant="thumbnail" />
          {photo.severity !== null && <SeverityPill severity={photo.severity} />}
        </View>
        <View style={styles.caption}>
          <AppText variant="captionStrong">{PHOTO_KIND_LABELS[photo.kind]}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {formatPhotoDate(photo)}
          </AppText>
        </View>
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title="Photo timeline"
        caption={`${formatCount(timeline.length, 'photo')} · private to you`}
      />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={4}
        data={[...timeline].reverse()}
        renderItem={({ item }) => renderPhoto(item)}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: {
    minWidth: 136,
    height: 124,
    alignItems: 'flex-start',
    padding: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
