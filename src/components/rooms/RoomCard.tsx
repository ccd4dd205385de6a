import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { Icon } from '@/components/common/Icon';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { usePlanProgress, useTimeline } from '@/hooks/rooms/useRoomQueries';
import { formatCount } from '@/logic/formatting';
import { getRoomPath } from '@/logic/rooms/paths';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { describePlanProgress, type PlanProgress } from '@/logic/rooms/plans';
import type { Room } from '@/logic/rooms/rooms';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { PlanProgressBar } from './plan/PlanProgressBar';
import { RoomPhotoImage } from './RoomPhotoImage';
import { SeverityPill } from './SeverityPill';

const UNRATED_LABELS: Record<RoomPhoto['analysisStatus'], string> = {
  not_requested: 'Not rated yet',
  done: 'Not rated yet',
  pending: 'Analysing your photo',
  queued_offline: 'Waiting for a connection',
  failed: 'Analysis needs another try',
};

function describeRoom(timeline: readonly RoomPhoto[], progress: PlanProgress | undefined): string {
  const latestPhoto = timeline.at(-1);
  if (latestPhoto?.severity === null) return UNRATED_LABELS[latestPhoto.analysisStatus];
  if (progress) return progress.isFinished ? 'Plan finished' : describePlanProgress(progress);
  return latestPhoto ? formatCount(timeline.length, 'photo') : 'Ready for its first photo';
}

export function RoomCard({ room }: { room: Room }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const timeline = useTimeline(room.id);
  const progress = usePlanProgress(room.id);
  const latestPhoto = timeline.at(-1);
  const severity = timeline.findLast(isRated)?.severity;
  const caption = describeRoom(timeline, progress);

  return (
    <Card onPress={() => router.navigate(getRoomPath(room.id))} style={styles.card}>
      <View style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}>
        {latestPhoto ? (
          <RoomPhotoImage photo={latestPhoto} variant="thumbnail" />
        ) : (
          <Icon name="camera" size={32} color="primary" />
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="button">{room.name}</AppText>
        {severity !== undefined && (
          <View style={styles.pillRow}>
            <SeverityPill severity={severity} />
          </View>
        )}
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
        {progress && <PlanProgressBar progress={progress} />}
      </View>
      <Chevron />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 104,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  narrowThumbnail: { width: 76 },
  details: { flex: 1, gap: spacing.xs },
  pillRow: { flexDirection: 'row' },
}));
