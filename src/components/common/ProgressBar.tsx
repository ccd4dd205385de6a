import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

const BAR_HEIGHT = 9;

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={colors.surfaceVariant}
      />
    </View>
  );
}
