import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { clampValue } from '@/logic/photos/geometry';
import { spacing } from '@/theme/tokens';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** Called after a horizontal swipe at scale 1, with 1 for leftward and -1 for rightward. */
  onSwipe: (indexDelta: number) => void;
}

function clampOffset(offset: number, extent: number, scale: number): number {
  'worklet';
  const maxOffset = (extent * (scale - 1)) / 2;
  return clampValue(offset, -maxOffset, maxOffset);
}

export function ZoomableView({ children, onSwipe }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom(): void {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clampValue(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const panGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const swipeGesture = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onDeactivate: ({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: toggleZoom,
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, swipeGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton icon="search" label="Zoom in or out" variant="overlay" onPress={toggleZoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
