import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { PhotoActions } from '@/components/rooms/analysis/PhotoActions';
import { PhotoCard } from '@/components/rooms/analysis/PhotoCard';
import { PhotoMenu } from '@/components/rooms/analysis/PhotoMenu';
import { PhotoPlanSection } from '@/components/rooms/analysis/PhotoPlanSection';
import { RetakeNotice } from '@/components/rooms/analysis/RetakeNotice';
import { SideBySide } from '@/components/rooms/comparison/SideBySide';
import { RecordNotFoundScreen } from '@/components/rooms/RecordNotFoundScreen';
import { RoomPhotoViewer } from '@/components/rooms/RoomPhotoViewer';
import { usePlanProgress, useTimeline } from '@/hooks/rooms/useRoomQueries';
import { useRecord } from '@/hooks/useRecords';
import { findComparison, isRated } from '@/logic/rooms/photos';

/** One photo with its analysis, and the plan or comparison that follows from it. */
export function RoomPhotoPage(): ReactElement {
  const { roomId, photoId } = useLocalSearchParams<{ roomId: string; photoId: string }>();
  const room = useRecord('room', roomId);
  const timeline = useTimeline(roomId);
  const progress = usePlanProgress(roomId);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photo = timeline.find(({ id }) => id === photoId);
  if (!room || !photo) return <RecordNotFoundScreen noun="photo" />;

  const comparison = findComparison(timeline, photo.id);
  // A retake deletes this photo, so it is offered only while the room can still look the same.
  const isPlanStarted = progress?.plan.sourcePhotoId === photo.id && progress.completedCount > 0;
  const canRetake = photo === timeline.at(-1) && !isPlanStarted;

  return (
    <Screen
      title={room.name}
      actions={<PhotoMenu photo={photo} />}
      footer={
        <PhotoActions
          photo={photo}
          progress={progress}
          hasComparison={comparison !== undefined && isRated(photo)}
        />
      }
    >
      <PhotoCard
        photo={photo}
        pressLabel="View photo full screen"
        onPress={() => setViewerIndex(timeline.indexOf(photo))}
      />
      {canRetake && <RetakeNotice photo={photo} />}
      {comparison && photo.kind === 'after' && <SideBySide comparison={comparison} />}
      <PhotoPlanSection room={room} photo={photo} progress={progress} />
      <RoomPhotoViewer photos={timeline} index={viewerIndex} onIndexChange={setViewerIndex} />
    </Screen>
  );
}
