import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MemberPet } from '@/components/pet/MemberPet';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { useContinueAction } from '@/hooks/learn/useContinueAction';
import { formatExerciseCaption } from '@/logic/learn/exercises';
import type { ModuleProgress } from '@/logic/learn/moduleProgress';
import { spacing } from '@/theme/tokens';

interface CardLayoutProps {
  overline: string;
  title: string;
  caption: string;
  action: ButtonAction;
}

function CardLayout({ overline, title, caption, action }: CardLayoutProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card variant="accent">
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="caption" color="onSurfaceVariant">
            {overline}
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        </View>
        {!hasLargeText && <MemberPet size={isNarrow ? 76 : 108} />}
      </View>
      <Button {...action} />
    </Card>
  );
}

export function ContinueCard({ progress }: { progress: ModuleProgress }): ReactElement {
  const { resumedExercise, action } = useContinueAction(progress);
  const { order, title, exercises } = progress.cbtModule;
  if (resumedExercise) {
    return (
      <CardLayout
        overline="Pick up where you left off"
        title={resumedExercise.title}
        caption={formatExerciseCaption(resumedExercise)}
        action={action}
      />
    );
  }
  return (
    <CardLayout
      overline={`Module ${order}, when you’re ready`}
      title={title}
      caption={`A short lesson and ${exercises.length} exercises`}
      action={action}
    />
  );
}

export function AllModulesCompletedCard(): ReactElement {
  return (
    <CardLayout
      overline="All ten modules done"
      title="Look how far you’ve come"
      caption="Repeat any exercise whenever it would help."
      action={{ label: 'Look back through my journal', onPress: () => router.navigate('/journal') }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
