import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { RowText } from '@/components/common/RowText';
import { getPlanPath } from '@/logic/rooms/paths';
import { describePlanProgress, type PlanProgress } from '@/logic/rooms/plans';
import { spacing } from '@/theme/tokens';

import { PlanProgressBar } from './PlanProgressBar';

export function PlanSummaryCard({ progress }: { progress: PlanProgress }): ReactElement {
  const [nextStep] = progress.remainingSteps;
  const titleWithoutNextStep = progress.isFinished ? 'Plan finished' : 'Your plan';
  const title = nextStep ? `Next: ${nextStep.text}` : titleWithoutNextStep;
  const caption = describePlanProgress(progress);
  return (
    <Card onPress={() => router.navigate(getPlanPath(progress.plan.roomId))}>
      <View style={styles.row}>
        <RowText title={title} caption={caption} />
        <Chevron />
      </View>
      <PlanProgressBar progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
