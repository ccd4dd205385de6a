import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { Card } from './Card';

interface SkeletonProps {
  /** The accessible name. */
  label?: string;
  cardCount?: number;
  /** The number of text lines below the header of each card. */
  lineCount?: number;
}

/** Placeholder cards that pulse while content loads. */
export function Skeleton({
  label = 'Loading',
  cardCount = 3,
  lineCount = 2,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <View style={styles.header}>
            <View style={styles.tile} />
            <View style={styles.headerLines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.captionLine]} />
            </View>
          </View>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <View key={lineIndex} style={styles.line} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.md, backgroundColor: colors.surfaceVariant },
  headerLines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  titleLine: { width: '60%' },
  captionLine: { width: '35%' },
}));
