import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { PreferencesRow } from '@/components/rooms/plan/PreferencesRow';
import { SafetyNotice } from '@/components/rooms/plan/SafetyNotice';
import { StepCard } from '@/components/rooms/plan/StepCard';
import { useRecordStore } from '@/hooks/useRecords';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { describeSteps, type PlanProgress } from '@/logic/rooms/plans';
import type { Room } from '@/logic/rooms/rooms';
import { photoQueueStatus } from '@/services/rooms/photoQueueStatus';
import { requestPlan } from '@/services/rooms/roomPhotos';

import { SuggestedSteps } from './SuggestedSteps';

interface PhotoPlanSectionProps {
  room: Room;
  photo: RoomPhoto;
  /** The room's current plan, which may come from another photo. */
  progress: PlanProgress | undefined;
}

/** The steps that `photo` led to: loading, suggested or adopted. */
export function PhotoPlanSection({ room, photo, progress }: PhotoPlanSectionProps): ReactNode {
  const store = useRecordStore();
  const isWaitingToRetry = useStore(photoQueueStatus, (status) => status.isWaitingToRetry);
  const adoptedSteps = progress?.plan.sourcePhotoId === photo.id ? progress.steps : [];

  if (photo.isPlanRequested && isWaitingToRetry) {
    return (
      <Notice
        tone="offline"
        message="Your answers are saved. Your steps will arrive when we can reach the server."
      />
    );
  }
  if (photo.isPlanRequested || photo.analysisStatus === 'pending') {
    return <Skeleton label="Preparing your plan" cardCount={2} />;
  }
  if (photo.suggestedSteps.length === 0 && adoptedSteps.length === 0) {
    return (
      isRated(photo) && (
        <Button
          variant="secondary"
          icon="list"
          label="Suggest a plan from this photo"
          onPress={() => requestPlan(store, photo.id)}
        />
      )
    );
  }

  return (
    <>
      {photo.suggestedSteps.length > 0 ? (
        <SuggestedSteps photo={photo} progress={progress} />
      ) : (
        <>
          <SectionHeader title="Your plan" caption={describeSteps(adoptedSteps)} />
          {adoptedSteps.map((step) => (
            <StepCard key={step.id} step={step} />
          ))}
        </>
      )}
      <PreferencesRow room={room} onSaved={() => requestPlan(store, photo.id)} />
      <SafetyNotice severity={photo.severity} />
    </>
  );
}
