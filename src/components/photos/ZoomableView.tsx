import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import type { Size } from '@/logic/photos/geometry';
import { INITIAL_ZOOM, panZoom, scaleZoom } from '@/logic/photos/zoom';
import { spacing } from '@/theme/tokens';

const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** Called after a horizontal swipe at scale 1, with 1 for leftward and -1 for rightward. */
  onSwipe: (indexDelta: number) => void;
}

export function ZoomableView({ children, onSwipe }: ZoomableViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue(INITIAL_ZOOM);

  function toggleZoom({ x, y }: { x: number; y: number }): void {
    'worklet';
    const change = { scaleChange: TOGGLED_SCALE, focalX: x, focalY: y };
    const isZoomed = zoom.get().scale > 1;
    zoom.set(withTiming(isZoomed ? INITIAL_ZOOM : scaleZoom(INITIAL_ZOOM, viewport, change)));
  }

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), viewport, event));
    },
  });
  const panGesture = usePanGesture({
    // Android otherwise follows only one finger of a pinch.
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), viewport, changeX, changeY));
    },
  });
  const swipeGesture = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && zoom.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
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

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = zoom.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon="search"
          label="Zoom in or out"
          variant="overlay"
          onPress={() => toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
