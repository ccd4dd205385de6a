import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { useRemainingSeconds } from '@/hooks/practice/useRemainingSeconds';
import { useServices } from '@/hooks/useServices';
import { formatCountdown } from '@/logic/relax/timer';
import { spacing } from '@/theme/tokens';

interface SortingTimerProps {
  startedAtMs: number;
  timerMinutes: number;
}

export function SortingTimer({ startedAtMs, timerMinutes }: SortingTimerProps): ReactElement {
  const { haptics } = useServices();
  const durationSeconds = timerMinutes * 60;
  const remainingSeconds = useRemainingSeconds(startedAtMs + durationSeconds * 1000);
  const isFinished = remainingSeconds === 0;
  const finishedMessage = `That’s your ${timerMinutes} minutes`;

  useAnnouncement(isFinished ? finishedMessage : undefined);
  useEffect(() => {
    if (isFinished) {
      haptics.playSuccess();
    }
  }, [haptics, isFinished]);

  if (isFinished) {
    return <Pill label={finishedMessage} icon="checkmark" style={styles.finished} />;
  }
  return (
    <View style={styles.row}>
      <ProgressBar
        progress={1 - remainingSeconds / durationSeconds}
        label="Time used"
        color="reward"
        style={styles.bar}
      />
      <AppText
        variant="captionStrong"
        style={styles.countdown}
      >{`${formatCountdown(remainingSeconds)} left`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
  finished: { alignSelf: 'center' },
});
