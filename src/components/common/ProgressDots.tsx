import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

interface ProgressDotsProps {
  stepIndex: number;
  stepCount: number;
}

export function ProgressDots({ stepIndex, stepCount }: ProgressDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            dotIndex <= stepIndex && styles.filledDot,
            dotIndex === stepIndex && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexShrink: 1, flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: {
    flexShrink: 1,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  filledDot: { backgroundColor: colors.primary },
  currentDot: { width: 26 },
}));
