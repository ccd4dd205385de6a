import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { MemberPet } from '@/components/pet/MemberPet';
import { useFocusSession, useFocusState } from '@/hooks/relax/useFocusSession';
import { useFocusTask } from '@/hooks/relax/useFocusTask';
import { MIN_TIMER_MINUTES } from '@/logic/relax/timer';
import { spacing } from '@/theme/tokens';

/** Appears only on the focused Relax screen, so that it never interrupts writing elsewhere. */
export function TimerFinishedDialog(): ReactElement {
  const session = useFocusSession();
  const finishedMinutes = useFocusState((state) => state.finishedMinutes);
  const isFocused = useIsFocused();
  const task = useFocusTask();
  const hasUnfinishedTask = task !== undefined && !task.isCompleted;

  return (
    <Dialog
      visible={isFocused && finishedMinutes !== null}
      onClose={session.dismissFinishedTimer}
      illustration={<MemberPet size={104} />}
      title={`You gave it ${finishedMinutes} minutes`}
      message={
        hasUnfinishedTask
          ? 'That counts, finished or not. Would you like to tick this off?'
          : 'That time was yours. Come back whenever you like.'
      }
    >
      {hasUnfinishedTask ? (
        <>
          <AppText variant="bodyStrong" align="center" style={styles.taskTitle}>
            “{task.title}”
          </AppText>
          <Button
            icon="checkmark"
            label="Tick it off"
            onPress={() => {
              session.dismissFinishedTimer();
              task.setIsCompleted(true);
            }}
          />
        </>
      ) : (
        <Button label="Done" onPress={session.dismissFinishedTimer} />
      )}
      <Button
        variant="secondary"
        label={`${MIN_TIMER_MINUTES} more minutes`}
        onPress={() => session.startTimer(MIN_TIMER_MINUTES)}
      />
      {hasUnfinishedTask && (
        <Button variant="text" label="Not yet" onPress={session.dismissFinishedTimer} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  taskTitle: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
