import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useCountdown, usePlaybackFlags } from '@/hooks/relax/useFocusSession';
import { formatCountdown } from '@/logic/countdown';
import type { ColorName } from '@/theme/colors';

export function Countdown({ color }: { color: ColorName }): ReactElement {
  const { durationMinutes, remainingSeconds } = useCountdown();
  const { isPlaying, hasTimer } = usePlaybackFlags();
  const timerCaption = isPlaying ? `of ${durationMinutes} min` : 'Paused';
  // Whole minutes, because a screen reader would repeat a label that changes every second.
  const accessibleName = `${Math.ceil(remainingSeconds / 60)} of ${durationMinutes} minutes left`;

  return (
    <View accessible role="timer" aria-label={accessibleName}>
      <AppText
        variant="display"
        color={color}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.time}
      >
        {formatCountdown(remainingSeconds)}
      </AppText>
      <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.5}>
        {hasTimer ? timerCaption : 'No rush'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 38, lineHeight: 46, marginBottom: -5, fontVariant: ['tabular-nums'] },
});
