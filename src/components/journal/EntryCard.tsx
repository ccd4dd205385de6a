import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { getMoodLabel, MoodFace } from '@/components/common/MoodFace';
import { findExercise } from '@/data/modules';
import type { JournalEntry } from '@/logic/journal/entries';
import { getExerciseTypeLabel } from '@/logic/learn/exercises';
import { spacing } from '@/theme/tokens';

interface EntryCardProps {
  entry: JournalEntry;
  excerpt: string;
}

export const EntryCard = memo(function EntryCard({ entry, excerpt }: EntryCardProps): ReactElement {
  const exercise = findExercise(entry.exerciseId);
  const moodLabel = getMoodLabel(entry.mood);
  return (
    <Card onPress={() => router.navigate(`/journal/${entry.id}`)} style={styles.card}>
      <MoodFace mood={entry.mood} size={42} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{exercise?.title ?? moodLabel}</AppText>
        <AppText color="onSurfaceVariant" numberOfLines={2}>
          {excerpt || 'A quick check-in'}
        </AppText>
        {exercise && (
          <AppText
            variant="captionStrong"
            color="primary"
          >{`${getExerciseTypeLabel(exercise)} · ${moodLabel}`}</AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
