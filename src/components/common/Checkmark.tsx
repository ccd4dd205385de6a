import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useIncreaseAnimation } from '@/hooks/common/useIncreaseAnimation';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

import { Icon } from './Icon';

const BOX_SIZE = 28;

/** The visual part of a checkbox. It animates when `checked` changes to true. */
export function Checkmark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  const progress = useIncreaseAnimation(Number(checked), 420);

  const boxStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.4, 1], [0.7, 1.25, 1]) }],
  }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + progress.get() * 1.1 }],
  }));

  return (
    <View>
      <Animated.View style={[styles.ripple, rippleStyle]} />
      <Animated.View style={[styles.box, checked && styles.checkedBox, boxStyle]}>
        {checked && <Icon name="checkmark" size={20} color="onPrimary" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  checkedBox: { backgroundColor: colors.primary },
  ripple: {
    position: 'absolute',
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.reward,
  },
}));
