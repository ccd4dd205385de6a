import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { ContentNotFoundScreen } from '@/components/learn/ContentNotFoundScreen';
import { LessonIllustration } from '@/components/learn/illustrations/LessonIllustration';
import { ModuleGuard } from '@/components/learn/ModuleGuard';
import { NarrationButton } from '@/components/narration/NarrationButton';
import { findModule, type Lesson } from '@/data/modules';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { calculateModuleProgress } from '@/logic/learn/moduleProgress';
import { spacing } from '@/theme/tokens';

function createNarrationText({ sections, keyIdea }: Lesson): string {
  return [...sections.map(({ heading, body }) => `${heading}. ${body}`), keyIdea].join('\n');
}

export function LessonPage(): ReactElement {
  const cbtModule = findModule(useLocalSearchParams<{ moduleId: string }>().moduleId);
  const completedIds = useCompletedIds();

  if (!cbtModule) return <ContentNotFoundScreen />;
  const { lesson } = cbtModule;
  const { nextExercise, completionPercent } = calculateModuleProgress(cbtModule, completedIds);
  const footer = nextExercise ? (
    <Button
      label={completionPercent === 0 ? 'Try the first exercise' : 'Try the next exercise'}
      onPress={() => router.replace(`/learn/exercises/${nextExercise.id}`)}
    />
  ) : (
    <Button label="Done" onPress={navigateBack} />
  );

  return (
    <ModuleGuard cbtModule={cbtModule}>
      <Screen title={`Lesson ${cbtModule.order}`} footer={footer}>
        <LessonIllustration moduleId={cbtModule.id} />
        <AppText variant="title" role="heading">
          {cbtModule.title}
        </AppText>
        <NarrationButton text={createNarrationText(lesson)} variant="outlined" />
        {lesson.sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText variant="heading" color="primary" role="heading">
              {heading}
            </AppText>
            <AppText style={styles.body}>{body}</AppText>
          </View>
        ))}
        <Card variant="accent">
          <AppText variant="caption" color="onSurfaceVariant">
            To take with you
          </AppText>
          <AppText variant="heading">{lesson.keyIdea}</AppText>
        </Card>
      </Screen>
    </ModuleGuard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginBottom: spacing.sm },
  body: { lineHeight: 25 },
});
