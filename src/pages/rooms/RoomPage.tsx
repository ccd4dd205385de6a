import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { PhotoCard } from '@/components/rooms/analysis/PhotoCard';
import { ComparisonGuard } from '@/components/rooms/comparison/ComparisonGuard';
import { ComparisonSlider } from '@/components/rooms/comparison/ComparisonSlider';
import { SideBySide } from '@/components/rooms/comparison/SideBySide';
import { PhotoTimeline } from '@/components/rooms/PhotoTimeline';
import { NextPlanRow } from '@/components/rooms/plan/NextPlanRow';
import { PlanSummaryCard } from '@/components/rooms/plan/PlanSummaryCard';
import { RecordNotFoundScreen } from '@/components/rooms/RecordNotFoundScreen';
import { RoomMenu } from '@/components/rooms/RoomMenu';
import { SeverityChartCard } from '@/components/rooms/SeverityChartCard';
import { usePlanProgress, useTimeline } from '@/hooks/rooms/useRoomQueries';
import { useRecord } from '@/hooks/useRecords';
import { getAnalysePath, getComparisonPath, getPhotoPath } from '@/logic/rooms/paths';
import { findAfterPhoto, findComparison, isRated } from '@/logic/rooms/photos';
import { hasRemainingSteps } from '@/logic/rooms/plans';
import { spacing } from '@/theme/tokens';

export function RoomPage(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useRecord('room', roomId);
  const timeline = useTimeline(roomId);
  const progress = usePlanProgress(roomId);
  if (!room) return <RecordNotFoundScreen noun="room" />;

  const latestPhoto = timeline.at(-1);
  // An unrated photo keeps its card, which shows the state of its analysis.
  const comparison = latestPhoto && isRated(latestPhoto) ? findComparison(timeline) : undefined;
  const needsAfterPhoto =
    progress?.isFinished && !findAfterPhoto(timeline, progress.plan.createdAt);
  const openCamera = (): void =>
    router.navigate(getAnalysePath(roomId, needsAfterPhoto ? 'after' : 'progress'));

  return (
    <Screen
      title={room.name}
      actions={<RoomMenu room={room} />}
      footer={
        latestPhoto && (
          <Button
            icon="camera"
            label={needsAfterPhoto ? 'Take an after photo' : 'Take a new photo'}
            variant={isRated(latestPhoto) ? 'primary' : 'secondary'}
            onPress={openCamera}
          />
        )
      }
    >
      {!latestPhoto && (
        <EmptyState
          illustration="camera"
          title="Start with a photo"
          message="The room can stay just as it is. You’ll get a rating and a few small steps, and nothing is sent until you say so."
          action={{ label: 'Take a photo', icon: 'camera', onPress: openCamera }}
        />
      )}
      {latestPhoto && !comparison && (
        <PhotoCard
          photo={latestPhoto}
          pressLabel="Open latest photo"
          onPress={() => router.navigate(getPhotoPath(latestPhoto))}
        />
      )}
      {comparison && (
        <ComparisonGuard comparison={comparison} fallback={<SideBySide comparison={comparison} />}>
          <View>
            <ComparisonSlider comparison={comparison} minAspectRatio={1} />
            <View style={styles.expandButton}>
              <IconButton
                icon="expand"
                label="See before and after"
                variant="overlay"
                onPress={() => router.navigate(getComparisonPath(comparison.after))}
              />
            </View>
          </View>
        </ComparisonGuard>
      )}
      {progress && <PlanSummaryCard progress={progress} />}
      {!hasRemainingSteps(progress) && <NextPlanRow roomId={roomId} />}
      <SeverityChartCard timeline={timeline} />
      {latestPhoto && <PhotoTimeline timeline={timeline} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
