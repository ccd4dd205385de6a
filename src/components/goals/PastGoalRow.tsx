import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { useToast } from '@/components/common/ToastProvider';
import { useIsCompleted } from '@/hooks/useCompletion';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { joinCaptionParts } from '@/logic/formatting';
import type { Goal } from '@/logic/goals/goals';
import { moveGoalToToday } from '@/services/goals/goals';
import { spacing } from '@/theme/tokens';

export function PastGoalRow({ goal }: { goal: Goal }): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const room = useRecord('room', goal.roomId);
  const isCompleted = useIsCompleted('goal', goal.id);

  function moveGoal(): void {
    moveGoalToToday(store, goal.id);
    showToast('Moved to today');
  }

  return (
    <View style={styles.row}>
      <IconTile
        size={36}
        icon={isCompleted ? 'checkmark' : 'leaf-outline'}
        pastel={isCompleted ? 'mint' : undefined}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{goal.title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinCaptionParts([isCompleted ? 'Done' : 'Here if you want it', room?.name])}
        </AppText>
        {!isCompleted && goal.scheduleId === null && (
          <Button
            variant="tonal"
            label="Move to today"
            aria-label={`Move to today: ${goal.title}`}
            onPress={moveGoal}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
