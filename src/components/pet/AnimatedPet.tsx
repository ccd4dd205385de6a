import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  css,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { ParticleBurst } from '@/components/illustrations/ParticleBurst';
import { useIncreaseAnimation } from '@/hooks/common/useIncreaseAnimation';

import { PET_VIEW_BOX, PetShadow } from './art/PetArt';
import { getStageName, type PetAppearance } from './petAppearance';
import { PetFigure } from './PetFigure';

interface AnimatedPetProps extends PetAppearance {
  size: number;
  /** Makes the pet a button that reacts to a tap. */
  name?: string;
  resting?: boolean;
  /** The pet celebrates each time this number increases. */
  celebrationCount?: number;
}

const REACTION_DURATION_MS = 1100;

export function AnimatedPet({
  name,
  resting = false,
  celebrationCount = 0,
  ...figureProps
}: AnimatedPetProps): ReactElement {
  const { size } = figureProps;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isIdleAnimated = isFocused && !isMotionReduced;
  const [tapCount, setTapCount] = useState(0);
  // With reduced motion the reaction still runs, but it changes only the expression.
  const reaction = useIncreaseAnimation(
    celebrationCount + tapCount,
    REACTION_DURATION_MS,
    ReduceMotion.Never,
  );

  // Two hops of decreasing height, leaning to one side and then the other.
  const hopStyle = useAnimatedStyle(() => {
    const displacement = Math.sin(reaction.get() * 2 * Math.PI) * (1 - reaction.get());
    return {
      transform: [
        { translateY: -Math.abs(displacement) * size * 0.16 },
        { rotate: `${(displacement * 8).toFixed(2)}deg` },
      ],
    };
  });
  const happyStyle = useAnimatedStyle(() => ({ opacity: reaction.get() < 1 ? 1 : 0 }));

  // Expressions are stacked layers, so a blink changes an opacity and causes no React render.
  const layers = (
    <View>
      <Svg width={size} height={size} viewBox={PET_VIEW_BOX} aria-hidden>
        <PetShadow />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && hopStyle]}>
        <Animated.View
          style={isIdleAnimated && [animations.breathing, resting && animations.slowBreathing]}
        >
          <PetFigure {...figureProps} hasShadow={false} expression={resting ? 'asleep' : 'awake'} />
          {isIdleAnimated && !resting && (
            <Animated.View style={[StyleSheet.absoluteFill, animations.blinking]}>
              <PetFigure {...figureProps} hasShadow={false} expression="asleep" />
            </Animated.View>
          )}
          <Animated.View testID="happy-expression" style={[StyleSheet.absoluteFill, happyStyle]}>
            <PetFigure {...figureProps} hasShadow={false} expression="happy" />
          </Animated.View>
        </Animated.View>
      </Animated.View>
      {!isMotionReduced && <ParticleBurst progress={reaction} />}
    </View>
  );

  if (name === undefined) return <View style={{ width: size }}>{layers}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Say hello to ${name}, your ${getStageName(figureProps)}`}
      onPress={() => setTapCount(tapCount + 1)}
      style={{ width: size }}
    >
      {layers}
    </Pressable>
  );
}

const animations = css.create({
  breathing: {
    transformOrigin: '50% 93%',
    animationName: {
      from: { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
      to: { transform: [{ scaleX: 0.99 }, { scaleY: 1.03 }] },
    },
    animationDuration: 1800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  slowBreathing: { animationDuration: 4000 },
  blinking: {
    opacity: 0,
    animationName: {
      '0%': { opacity: 0 },
      '95%': { opacity: 0 },
      '96%': { opacity: 1 },
      '99%': { opacity: 1 },
      '100%': { opacity: 0 },
    },
    animationDuration: 4200,
    animationIterationCount: 'infinite',
  },
});
