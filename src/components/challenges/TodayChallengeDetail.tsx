import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, CARD_PADDING } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { NarrationButton } from '@/components/narration/NarrationButton';
import { useTodayChallenge } from '@/hooks/challenges/useTodayChallenge';
import { formatXpReward } from '@/logic/xp';
import { spacing } from '@/theme/tokens';

import { CompletionPill } from './CompletionPill';
import { TopicScene } from './scenes/TopicScene';

export function TodayChallengeDetail(): ReactElement {
  const { challenge, isCompleted, completeChallenge, uncompleteChallenge } = useTodayChallenge();

  return (
    <Card padded={false}>
      <TopicScene topicId={challenge.topicId} celebrationCount={isCompleted ? 1 : 0} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Pill tone="neutral" icon="time-outline" label={`${challenge.estMinutes} min`} />
          {isCompleted ? <CompletionPill /> : <Pill label={formatXpReward('challenge')} />}
        </View>
        <AppText variant="heading" role="heading">
          {challenge.title}
        </AppText>
        <AppText>{challenge.description}</AppText>
        <NarrationButton text={`${challenge.title}. ${challenge.description}`} />
        {isCompleted ? (
          <View style={[styles.row, styles.confirmation]}>
            <AppText variant="bodyStrong" style={styles.confirmationText}>
              Nicely done. There’s a new one tomorrow.
            </AppText>
            <Button label="Undo" variant="outlined" onPress={uncompleteChallenge} />
          </View>
        ) : (
          <>
            <Button label="Mark done" onPress={completeChallenge} />
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              Doesn’t suit today? Your own version counts too.
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: CARD_PADDING },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  confirmation: { minHeight: 56, alignContent: 'center' },
  confirmationText: { flex: 1 },
});
