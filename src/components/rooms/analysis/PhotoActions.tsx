import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useToast } from '@/components/common/ToastProvider';
import { useRecordStore } from '@/hooks/useRecords';
import { getComparisonPath, getPlanPath } from '@/logic/rooms/paths';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import type { PlanProgress } from '@/logic/rooms/plans';
import { setPhotoKind } from '@/services/rooms/roomPhotos';

interface PhotoActionsProps {
  photo: RoomPhoto;
  progress: PlanProgress | undefined;
  hasComparison: boolean;
}

export function PhotoActions({ photo, progress, hasComparison }: PhotoActionsProps): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const isPlanDisplayed =
    progress?.plan.sourcePhotoId === photo.id &&
    !photo.isPlanRequested &&
    photo.suggestedSteps.length === 0;
  const nextStep = isPlanDisplayed ? progress.remainingSteps[0] : undefined;

  function saveAsBeforePhoto(): void {
    setPhotoKind(store, photo, 'before');
    showToast('Saved as your before photo');
  }

  return (
    <>
      {nextStep && (
        <Button
          label={
            nextStep.order === 1 ? 'Start with step 1' : `Carry on with step ${nextStep.order}`
          }
          onPress={() => router.push(getPlanPath(photo.roomId))}
        />
      )}
      {!nextStep && hasComparison && (
        <Button
          label="See before and after"
          onPress={() => router.push(getComparisonPath(photo))}
        />
      )}
      {photo.kind === 'progress' && isRated(photo) && (
        <Button variant="secondary" label="Save as before photo" onPress={saveAsBeforePhoto} />
      )}
    </>
  );
}
