import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { HeaderMenu } from '@/components/rooms/HeaderMenu';
import { NextPlanRow } from '@/components/rooms/plan/NextPlanRow';
import { NextStepCard } from '@/components/rooms/plan/NextStepCard';
import { PlanFinishedCard } from '@/components/rooms/plan/PlanFinishedCard';
import { PlanStepList } from '@/components/rooms/plan/PlanStepList';
import { SafetyNotice } from '@/components/rooms/plan/SafetyNotice';
import { RecordNotFoundScreen } from '@/components/rooms/RecordNotFoundScreen';
import { usePlanProgress } from '@/hooks/rooms/useRoomQueries';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { getAnalysePath } from '@/logic/rooms/paths';

export function PlanPage(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const store = useRecordStore();
  const room = useRecord('room', roomId);
  const progress = usePlanProgress(roomId);
  const sourcePhoto = useRecord('roomPhoto', progress?.plan.sourcePhotoId);
  const scrollRef = useRef<ScrollViewInstance>(null);

  // The request for an after photo is at the top, and the last checkbox is at the bottom.
  useEffect(() => {
    if (progress?.isFinished) scrollRef.current?.scrollTo({ y: 0 });
  }, [progress?.isFinished]);

  if (!room) return <RecordNotFoundScreen noun="room" />;

  if (!progress) {
    return (
      <Screen title={room.name}>
        <EmptyState
          illustration="goals"
          title="No plan just now"
          message="A photo of the room will give you a few small steps."
          action={{
            label: 'Take a photo',
            icon: 'camera',
            onPress: () => router.replace(getAnalysePath(roomId)),
          }}
        />
      </Screen>
    );
  }

  const [nextStep] = progress.remainingSteps;
  return (
    <Screen
      title={room.name}
      scrollRef={scrollRef}
      actions={
        <HeaderMenu
          label="Plan options"
          options={[
            {
              label: 'Take an after photo now',
              icon: 'camera-outline',
              onPress: () => router.navigate(getAnalysePath(roomId, 'after')),
            },
          ]}
          removal={{
            label: 'Set this plan aside',
            title: 'Set this plan aside?',
            message:
              'That’s always fine. You keep your XP, and you can get a new plan whenever you like.',
            confirmLabel: 'Set aside',
            destructive: false,
            onConfirm: () => store.updateRecord('plan', progress.plan.id, { status: 'abandoned' }),
          }}
        />
      }
    >
      {nextStep && <NextStepCard step={nextStep} sourcePhoto={sourcePhoto} />}
      {progress.isFinished && <PlanFinishedCard plan={progress.plan} />}
      {!nextStep && <NextPlanRow roomId={roomId} />}
      <PlanStepList progress={progress} />
      {nextStep && <SafetyNotice severity={sourcePhoto?.severity ?? null} />}
    </Screen>
  );
}
