import { useEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a shared value that is 1 when idle and animates from 0 to 1 when `count` increases. */
export function useIncreaseAnimation(
  count: number,
  durationMs: number,
  reduceMotion = ReduceMotion.System,
): SharedValue<number> {
  const progress = useSharedValue(1);
  const previousCount = useRef(count);

  useEffect(() => {
    if (count > previousCount.current) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear, reduceMotion }));
    }
    previousCount.current = count;
  }, [count, durationMs, progress, reduceMotion]);

  return progress;
}
