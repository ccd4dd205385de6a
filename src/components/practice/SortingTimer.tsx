import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useToast } from '@/components/common/ToastProvider';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useServices } from '@/hooks/useServices';
import { formatCountdown } from '@/logic/countdown';
import { spacing } from '@/theme/tokens';

interface SortingTimerProps {
  startedAtMs: number;
  timerMinutes: number;
}

export function SortingTimer({ startedAtMs, timerMinutes }: SortingTimerProps): ReactElement {
  const { audio, haptics } = useServices();
  const { showToast } = useToast();
  const durationSeconds = timerMinutes * 60;
  const remainingSeconds = useRemainingSeconds(startedAtMs + durationSeconds * 1000);
  const isFinished = remainingSeconds === 0;
  const [wasFinishedOnMount] = useState(isFinished);
  const shouldSignalEnd = isFinished && !wasFinishedOnMount;
  const finishedMessage = `That’s your ${timerMinutes} minutes`;

  useAnnouncement(isFinished ? finishedMessage : undefined);
  useEffect(() => {
    if (shouldSignalEnd) {
      haptics.playSuccess();
      audio.playChime().catch(() => showToast('Your timer has ended. We couldn’t play its chime.'));
    }
  }, [audio, haptics, shouldSignalEnd, showToast]);

  if (isFinished) return <Pill label={finishedMessage} icon="checkmark" style={styles.finished} />;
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
