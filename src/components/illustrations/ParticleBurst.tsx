import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { artColors } from '@/theme/artColors';

import { Heart, Sparkle } from './shapes';

const PARTICLE_COLORS = [
  artColors.orchid,
  artColors.amber,
  artColors.blush,
  artColors.blue,
  artColors.violet,
  artColors.leaf,
];
const PARTICLE_COUNT = 12;

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const isHeart = index % 2 === 0;
  const Shape = isHeart ? Heart : Sparkle;
  const radius = isHeart ? 72 : 88;
  return (
    <Shape
      key={index}
      x={Math.round(100 + radius * Math.cos(angle))}
      y={Math.round(100 + radius * Math.sin(angle))}
      scale={isHeart ? 0.65 : 0.9}
      color={PARTICLE_COLORS[index % PARTICLE_COLORS.length]}
    />
  );
});

/** A ring of particles that fills its parent, and expands and fades as `progress` runs from 0 to 1. */
export function ParticleBurst({ progress }: { progress: SharedValue<number> }): ReactElement {
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.3, 1], [0.4, 1.05, 1.25]) },
      { rotate: `${progress.get() * 20 - 10}deg` },
    ],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.burst, burstStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200" aria-hidden>
        {PARTICLES}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ burst: { pointerEvents: 'none' } });
