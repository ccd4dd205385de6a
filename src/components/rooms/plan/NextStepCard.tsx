import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useToast } from '@/components/common/ToastProvider';
import { NarrationButton } from '@/components/narration/NarrationButton';
import { PhotoFrame } from '@/components/rooms/analysis/PhotoFrame';
import { useStepCompletion } from '@/hooks/rooms/useStepCompletion';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { describeStep, type PlanStep } from '@/logic/rooms/plans';
import { formatXpReward } from '@/logic/xp';
import { spacing } from '@/theme/tokens';

// The next step replaces this one under the finger, so a double tap would complete both.
const COMPLETION_COOLDOWN_MS = 700;

interface NextStepCardProps {
  step: PlanStep;
  sourcePhoto: RoomPhoto | undefined;
}

export function NextStepCard({ step, sourcePhoto }: NextStepCardProps): ReactElement {
  const setStepCompleted = useStepCompletion();
  const { showToast } = useToast();
  const [isPhotoVisible, setIsPhotoVisible] = useState(false);
  const [isCooldownActive, setIsCooldownActive] = useState(false);

  useEffect(() => {
    if (!isCooldownActive) return undefined;
    const timeoutId = setTimeout(() => setIsCooldownActive(false), COMPLETION_COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isCooldownActive]);

  function completeStep(): void {
    setIsCooldownActive(true);
    setStepCompleted(step, true);
    showToast(`Step ${step.order} done. ${formatXpReward('plan_step')}`, {
      label: 'Undo',
      onPress: () => setStepCompleted(step, false),
    });
  }

  return (
    <>
      <Card variant="accent">
        <View>
          <AppText variant="caption" color="onSurfaceVariant">
            Step {step.order} · {describeStep(step)}
          </AppText>
          <AppText variant="heading" role="heading">
            {step.text}
          </AppText>
        </View>
        {step.detail !== null && <AppText>{step.detail}</AppText>}
        <View style={styles.actions}>
          <NarrationButton variant="text" text={`${step.text}. ${step.detail ?? ''}`} />
          {sourcePhoto?.startRegion && step.area !== null && (
            <Button
              variant="text"
              compact
              icon="scan"
              label="Show me"
              onPress={() => setIsPhotoVisible(true)}
            />
          )}
          <Button
            compact
            label="Mark done"
            disabled={isCooldownActive}
            onPress={completeStep}
            style={styles.doneButton}
          />
        </View>
      </Card>
      {sourcePhoto && (
        <BottomSheet
          visible={isPhotoVisible}
          onClose={() => setIsPhotoVisible(false)}
          title={step.text}
        >
          <Card padded={false}>
            <PhotoFrame photo={sourcePhoto} startRegion={sourcePhoto.startRegion} />
          </Card>
          <AppText color="onSurfaceVariant">
            This is only a suggestion. Any low, steady spot that you can reach is a good one.
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  doneButton: { flexGrow: 1 },
});
