import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type CropCorner, moveCorner, moveRegion } from '@/logic/photos/crop';
import type { Region, Size } from '@/logic/photos/geometry';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';

const CORNERS: readonly CropCorner[] = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const CORNER_STROKE_WIDTH = 5;
// Larger than any photo on screen. The overlay clips the excess.
const SCRIM_EXTENT = 1200;

interface CropOverlayProps {
  region: SharedValue<Region>;
  /** The displayed size of the photo. */
  size: Size;
}

/** Dragging moves `corner`, or the whole region if `corner` is omitted. */
function CropHandle({
  region,
  size,
  corner,
}: CropOverlayProps & { corner?: CropCorner }): ReactElement {
  const styles = useStyles();
  const gesture = usePanGesture({
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const deltaX = changeX / size.width;
      const deltaY = changeY / size.height;
      region.set(
        corner
          ? moveCorner(region.get(), corner, deltaX, deltaY)
          : moveRegion(region.get(), deltaX, deltaY),
      );
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={corner ? [styles.corner, styles[corner]] : StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

export function CropOverlay({ region, size }: CropOverlayProps): ReactElement {
  const styles = useStyles();
  const frameStyle = useAnimatedStyle(() => ({
    left: region.get().x * size.width,
    top: region.get().y * size.height,
    width: region.get().width * size.width,
    height: region.get().height * size.height,
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.frame, frameStyle]}>
        <View style={[styles.scrim, styles.horizontalScrim, { bottom: '100%' }]} />
        <View style={[styles.scrim, styles.horizontalScrim, { top: '100%' }]} />
        <View style={[styles.scrim, styles.verticalScrim, { right: '100%' }]} />
        <View style={[styles.scrim, styles.verticalScrim, { left: '100%' }]} />
        <View style={styles.outline} />
        <CropHandle region={region} size={size} />
        {CORNERS.map((corner) => (
          <CropHandle key={corner} region={region} size={size} corner={corner} />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { overflow: 'hidden' },
  frame: { position: 'absolute' },
  outline: { flex: 1, borderWidth: 1, borderColor: colors.onPhotoOverlay },
  scrim: { position: 'absolute', backgroundColor: colors.scrim },
  horizontalScrim: { left: -SCRIM_EXTENT, right: -SCRIM_EXTENT, height: SCRIM_EXTENT },
  verticalScrim: { top: 0, bottom: 0, width: SCRIM_EXTENT },
  corner: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderColor: colors.reward,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_STROKE_WIDTH,
    borderLeftWidth: CORNER_STROKE_WIDTH,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_STROKE_WIDTH,
    borderRightWidth: CORNER_STROKE_WIDTH,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_STROKE_WIDTH,
    borderLeftWidth: CORNER_STROKE_WIDTH,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_STROKE_WIDTH,
    borderRightWidth: CORNER_STROKE_WIDTH,
  },
}));
