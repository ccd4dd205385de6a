import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { Exercise, ExerciseType } from '@/data/modules';
import { useHasDraft } from '@/hooks/useHasDraft';
import { joinCaptionParts } from '@/logic/formatting';
import { formatExerciseCaption, isHandsOn } from '@/logic/learn/exercises';
import { getExerciseDraftKey } from '@/services/learn/exercises';

const TYPE_ICONS: Record<ExerciseType, IconName> = {
  thought_record: 'chatbubble-ellipses',
  reflection: 'create',
  belief_rating: 'speedometer',
};

interface ExerciseRowProps {
  exercise: Exercise;
  isCompleted: boolean;
  isLocked: boolean;
}

export function ExerciseRow({ exercise, isCompleted, isLocked }: ExerciseRowProps): ReactElement {
  const hasDraft = useHasDraft(getExerciseDraftKey(exercise.id));
  const typeIcon = isHandsOn(exercise) ? 'hand-left' : TYPE_ICONS[exercise.type];
  const captionParts = [
    formatExerciseCaption(exercise),
    isCompleted && 'Done',
    hasDraft && 'Draft kept',
  ];
  return (
    <ListRow
      title={exercise.title}
      caption={joinCaptionParts(captionParts)}
      icon={isCompleted ? 'checkmark' : typeIcon}
      pastel={isCompleted ? 'mint' : undefined}
      onPress={isLocked ? undefined : () => router.navigate(`/learn/exercises/${exercise.id}`)}
    />
  );
}
