import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowLayout } from '@/components/common/useIsNarrowLayout';
import { useTodayChallenge } from '@/hooks/challenges/useTodayChallenge';

import { CompletionPill } from './CompletionPill';

/** The compact card on Home. Its text opens the full challenge. */
export function TodayChallengeCard(): ReactElement {
  const { challenge, isCompleted, completeChallenge } = useTodayChallenge();
  const isNarrow = useIsNarrowLayout();
  const caption = `Today’s challenge · ${challenge.estMinutes} min`;

  return (
    <Card variant="accent" style={!isNarrow && styles.row}>
      <Touchable
        aria-label={`${caption}, ${challenge.title}`}
        accessibilityHint="Opens the instructions"
        onPress={() => router.navigate('/challenges')}
        style={[styles.text, !isNarrow && styles.textInRow]}
      >
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
        <AppText variant="button">{challenge.title}</AppText>
      </Touchable>
      {isCompleted ? (
        <CompletionPill />
      ) : (
        <Button label="Mark done" compact onPress={completeChallenge} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { justifyContent: 'center' },
  textInRow: { flex: 1 },
});
