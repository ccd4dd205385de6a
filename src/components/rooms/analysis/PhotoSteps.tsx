import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { StepCard } from '@/components/rooms/plan/StepCard';
import { useRecordStore } from '@/hooks/useRecords';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { describeSteps, type PlanProgress } from '@/logic/rooms/plans';
import { photoQueueStatus } from '@/services/rooms/photoQueueStatus';
import { requestPlan } from '@/services/rooms/roomPhotos';

import { SuggestedSteps } from './SuggestedSteps';

interface PhotoStepsProps {
  photo: RoomPhoto;
  /** The room's current plan, which may come from another photo. */
  progress: PlanProgress | undefined;
}

/** The steps that `photo` led to: queued, loading, suggested or adopted. */
export function PhotoSteps({ photo, progress }: PhotoStepsProps): ReactNode {
  const store = useRecordStore();
  const isWaitingToRetry = useStore(photoQueueStatus, (status) => status.isWaitingToRetry);

  if (photo.isPlanRequested && isWaitingToRetry) {
    return (
      <Notice
        tone="offline"
        message="Everything is saved. Your steps will arrive as soon as we can reach Sunpatch."
      />
    );
  }
  if (photo.isPlanRequested || (photo.analysisStatus === 'pending' && photo.kind !== 'after')) {
    return <Skeleton label="Preparing your plan" cardCount={2} />;
  }
  if (photo.suggestedSteps.length > 0) return <SuggestedSteps photo={photo} progress={progress} />;
  if (progress?.plan.sourcePhotoId === photo.id) {
    return (
      <>
        <SectionHeader title="Your plan" caption={describeSteps(progress.steps)} />
        {progress.steps.map((step) => (
          <StepCard key={step.id} step={step} />
        ))}
      </>
    );
  }
  if (!isRated(photo)) return null;
  return (
    <Button
      variant="secondary"
      icon="list"
      label="Suggest next steps"
      onPress={() => requestPlan(store, photo.id)}
    />
  );
}
