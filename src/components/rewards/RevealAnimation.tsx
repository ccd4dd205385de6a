import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { ParticleBurst } from '@/components/illustrations/ParticleBurst';
import { Sparkle } from '@/components/illustrations/shapes';
import { artColors } from '@/theme/artColors';

interface RevealAnimationProps {
  children: ReactNode;
  /** Shakes first, and is then replaced by `children`. */
  previousContent?: ReactNode;
}

const SIZE = 200;
const SHAKE_DURATION_MS = 1300;
const REVEAL_DURATION_MS = 1400;

/** Scales `children` in over a sun disc, with a burst of particles, once on mount. */
export function RevealAnimation({ children, previousContent }: RevealAnimationProps): ReactElement {
  const shake = useSharedValue(0);
  const reveal = useSharedValue(0);
  const shakeDurationMs = previousContent ? SHAKE_DURATION_MS : 0;

  useEffect(() => {
    shake.set(withTiming(1, { duration: shakeDurationMs, easing: Easing.linear }));
    reveal.set(
      withDelay(
        shakeDurationMs,
        withTiming(1, { duration: REVEAL_DURATION_MS, easing: Easing.linear }),
      ),
    );
  }, [shake, reveal, shakeDurationMs]);

  const previousStyle = useAnimatedStyle(() => ({
    opacity: interpolate(reveal.get(), [0, 0.08, 1], [1, 0, 0]),
    transform: [
      { rotate: `${(Math.sin(shake.get() * 10 * Math.PI) * shake.get() * 12).toFixed(2)}deg` },
    ],
  }));
  const revealedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(reveal.get(), [0, 0.1, 1], [0, 1, 1]),
    transform: [
      { scale: interpolate(reveal.get(), [0, 0.2, 0.32, 0.42, 1], [0.4, 1.14, 0.96, 1, 1]) },
    ],
  }));

  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 200 200" aria-hidden>
        <Circle cx={100} cy={100} r={84} fill={artColors.sunLight} />
        <Sparkle x={16} y={42} scale={1.2} />
        <Sparkle x={176} y={24} color={artColors.pink} />
        <Sparkle x={190} y={152} scale={0.8} />
        <Sparkle x={22} y={170} scale={0.7} color={artColors.lilac} />
      </Svg>
      <Animated.View style={[styles.layer, styles.previousLayer, previousStyle]}>
        {previousContent}
      </Animated.View>
      <Animated.View testID="reveal-animation" style={[styles.layer, revealedStyle]}>
        {children}
      </Animated.View>
      <ParticleBurst progress={reveal} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  previousLayer: { transformOrigin: '50% 90%' },
});
