import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useCountdown } from '@/hooks/relax/useFocusSession';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { FocusScene } from './FocusScene';

const RING_WIDTH = 10;
const SHORT_WINDOW_HEIGHT = 700;

function TimerRing({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const { durationMinutes, remainingSeconds } = useCountdown();
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingLength = (circumference * remainingSeconds) / (durationMinutes * 60);
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.outline} />
        <Circle
          {...circleProps}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[remainingLength, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}

export function TimerDial(): ReactElement {
  const { height } = useWindowDimensions();
  const size = height < SHORT_WINDOW_HEIGHT ? 204 : 236;
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <TimerRing size={size} />
      <FocusScene petSize={size * 0.42} style={styles.scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', padding: RING_WIDTH + spacing.xs },
  scene: { flex: 1, borderRadius: radii.pill },
});
