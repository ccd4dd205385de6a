import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, type ButtonAction } from '@/components/common/Button';
import { useToast } from '@/components/common/ToastProvider';
import { useRecordStore } from '@/hooks/useRecords';
import { getComparisonPath, getPlanPath } from '@/logic/rooms/paths';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { hasRemainingSteps, listRemainingPhotoSteps, type PlanProgress } from '@/logic/rooms/plans';
import { adoptSuggestedSteps } from '@/services/rooms/plans';
import { setPhotoKind } from '@/services/rooms/roomPhotos';

interface PhotoActionsProps {
  photo: RoomPhoto;
  progress: PlanProgress | undefined;
  hasComparison: boolean;
}

export function PhotoActions({ photo, progress, hasComparison }: PhotoActionsProps): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const openPlan = (): void => router.navigate(getPlanPath(photo.roomId));

  function startSuggestedPlan(): void {
    adoptSuggestedSteps(store, photo);
    openPlan();
  }

  function findPrimaryAction(): ButtonAction | undefined {
    const hasSuggestion = photo.suggestedSteps.length > 0;
    if (hasSuggestion && !hasRemainingSteps(progress)) {
      return { label: 'Start this plan', onPress: startSuggestedPlan };
    }
    const [nextStep] = listRemainingPhotoSteps(photo, progress);
    if (nextStep && !hasSuggestion && !photo.isPlanRequested) {
      const verb = nextStep.order === 1 ? 'Start' : 'Carry on';
      return { label: `${verb} with step ${nextStep.order}`, onPress: openPlan };
    }
    if (!hasComparison) return undefined;
    return {
      label: 'See before and after',
      onPress: () => router.navigate(getComparisonPath(photo)),
    };
  }

  function saveAsBeforePhoto(): void {
    setPhotoKind(store, photo, 'before');
    showToast('Saved as your before photo');
  }

  const primaryAction = findPrimaryAction();
  return (
    <>
      {primaryAction && <Button {...primaryAction} />}
      {photo.kind === 'progress' && isRated(photo) && (
        <Button variant="secondary" label="Save as before photo" onPress={saveAsBeforePhoto} />
      )}
    </>
  );
}
