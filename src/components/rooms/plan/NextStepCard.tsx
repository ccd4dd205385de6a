import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { NarrationButton } from '@/components/narration/NarrationButton';
import { useStepCompletion } from '@/hooks/rooms/useStepCompletion';
import { getPhotoPath } from '@/logic/rooms/paths';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { describeStep, type PlanStep } from '@/logic/rooms/plans';
import { spacing } from '@/theme/tokens';

interface NextStepCardProps {
  step: PlanStep;
  sourcePhoto: RoomPhoto | undefined;
}

export function NextStepCard({ step, sourcePhoto }: NextStepCardProps): ReactElement {
  const setStepDone = useStepCompletion();
  return (
    <Card variant="accent">
      <View>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
        >{`Step ${step.order} · ${describeStep(step)}`}</AppText>
        <AppText variant="heading" role="heading">
          {step.text}
        </AppText>
      </View>
      {step.detail !== null && <AppText>{step.detail}</AppText>}
      <View style={styles.actions}>
        <NarrationButton variant="text" text={`${step.text}. ${step.detail ?? ''}`} />
        {sourcePhoto && step.area !== null && (
          <Button
            variant="text"
            compact
            icon="scan"
            label="Where?"
            aria-label="Where? Show it on the photo"
            onPress={() => router.push(getPhotoPath(sourcePhoto))}
          />
        )}
        <Button
          compact
          label="Mark done"
          onPress={() => setStepDone(step, true)}
          style={styles.doneButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  doneButton: { marginLeft: 'auto' },
});
