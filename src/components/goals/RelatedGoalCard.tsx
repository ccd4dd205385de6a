import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useRecords, useRecordStore } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addGoal } from '@/services/goals/goals';
import { pastelColors } from '@/theme/colors';

const ADDED_LABEL = 'Added to today’s goals';

export function RelatedGoalCard({ title }: { title: string }): ReactElement {
  const store = useRecordStore();
  const today = useToday();
  const isAdded = useRecords('goal').some((goal) => goal.date === today && goal.title === title);
  useAnnouncement(isAdded ? ADDED_LABEL : undefined);

  return (
    <Card>
      <AppText variant="caption" color="onSurfaceVariant">
        A small step to go with it, if you like
      </AppText>
      <AppText variant="bodyStrong">{title}</AppText>
      {isAdded ? (
        <Pill
          label={ADDED_LABEL}
          icon="checkmark"
          fillColor={pastelColors.mint}
          style={styles.action}
        />
      ) : (
        <Button
          label="Add to today’s goals"
          icon="add"
          variant="tonal"
          onPress={() => addGoal(store, { title })}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
