import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/common/Button';
import { useFocusSession, useFocusState, usePlaybackFlags } from '@/hooks/relax/useFocusSession';
import { spacing } from '@/theme/tokens';

export function PlaybackControls(): ReactElement {
  const session = useFocusSession();
  const { isPlaying, hasTimer } = usePlaybackFlags();
  const timerMinutes = useFocusState((state) => state.timerMinutes);
  const hasSounds = useFocusState((state) => state.sounds.length > 0);

  function getPrimaryAction(): ButtonAction {
    if (!hasTimer) {
      return {
        icon: 'timer-outline',
        label: 'Start timer',
        onPress: () => session.startTimer(timerMinutes),
      };
    }
    if (isPlaying) return { icon: 'pause', label: 'Pause', onPress: session.pausePlayback };
    return { icon: 'play', label: 'Resume', onPress: session.startPlayback };
  }

  function getSecondaryAction(): ButtonAction | null {
    if (hasTimer || isPlaying) {
      return { icon: 'stop', label: 'Stop', onPress: session.stopPlayback };
    }
    return hasSounds ? { icon: 'play', label: 'Play', onPress: session.startPlayback } : null;
  }

  const secondaryAction = getSecondaryAction();
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <Button variant="secondary" {...secondaryAction} style={styles.secondary} />
      )}
      <Button {...getPrimaryAction()} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondary: { minWidth: 104 },
  primary: { flex: 1 },
});
