import type { ReactElement } from 'react';

import { PreferencesRow } from '@/components/rooms/plan/PreferencesRow';
import { SafetyNotice } from '@/components/rooms/plan/SafetyNotice';
import { useRecordStore } from '@/hooks/useRecords';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { listRemainingPhotoSteps, type PlanProgress } from '@/logic/rooms/plans';
import type { Room } from '@/logic/rooms/rooms';
import { MAX_SEVERITY } from '@/logic/rooms/severity';
import { requestPlan } from '@/services/rooms/roomPhotos';

import { PhotoSteps } from './PhotoSteps';

interface PhotoPlanSectionProps {
  room: Room;
  photo: RoomPhoto;
  progress: PlanProgress | undefined;
}

export function PhotoPlanSection({ room, photo, progress }: PhotoPlanSectionProps): ReactElement {
  const store = useRecordStore();
  const hasSteps = listRemainingPhotoSteps(photo, progress).length > 0;
  const safetyNotice = hasSteps && <SafetyNotice severity={photo.severity} />;
  // Piles at the highest severity can fall, so the notice then precedes the steps.
  const isNoticeFirst = photo.severity === MAX_SEVERITY;

  function refreshSteps(): void {
    if (isRated(photo)) requestPlan(store, photo.id);
  }

  return (
    <>
      {isNoticeFirst && safetyNotice}
      <PhotoSteps photo={photo} progress={progress} />
      {(photo.kind !== 'after' || photo.isPlanRequested || hasSteps) && (
        <PreferencesRow room={room} onSaved={refreshSteps} />
      )}
      {!isNoticeFirst && safetyNotice}
    </>
  );
}
