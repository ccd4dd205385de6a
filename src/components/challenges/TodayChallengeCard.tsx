import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useToast } from '@/components/common/ToastProvider';
import { Touchable } from '@/components/common/Touchable';
import { useTodayChallenge } from '@/hooks/challenges/useTodayChallenge';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';

import { CompletionPill } from './CompletionPill';

/** The compact card on Home. Its text opens the full challenge. */
export function TodayChallengeCard(): ReactElement {
  const { challenge, isCompleted, completeChallenge, uncompleteChallenge } = useTodayChallenge();
  const { showToast } = useToast();
  const isNarrow = useIsNarrowLayout();
  const caption = `Today’s challenge · ${challenge.estMinutes} min`;

  function completeWithUndo(): void {
    completeChallenge();
    showToast('Challenge done', { label: 'Undo', onPress: uncompleteChallenge });
  }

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
        <Button label="Mark done" compact onPress={completeWithUndo} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { justifyContent: 'center' },
  textInRow: { flex: 1 },
});
