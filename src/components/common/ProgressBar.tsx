import type { ReactElement } from 'react';
import { Easing, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

const BAR_HEIGHT = 9;

/** The defaults of `withTiming`, so that the fill and its end cap move together. */
const FILL_ANIMATION = { duration: 300, easing: Easing.inOut(Easing.quad) };

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const endCapStyle = useAnimatedStyle(() => ({ left: withTiming(`${progress * 100}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        animationType="timing"
        useNativeDriver
        animationConfig={FILL_ANIMATION}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.surfaceVariant}
      />
      {/* Bar scales a rectangle, so its fill has no rounded end. */}
      {progress > 0 && (
        <Animated.View style={[styles.endCap, { backgroundColor: colors[color] }, endCapStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  endCap: {
    position: 'absolute',
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    marginLeft: -BAR_HEIGHT / 2,
    borderRadius: BAR_HEIGHT / 2,
  },
});
